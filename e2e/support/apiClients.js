import { request } from '@playwright/test';

import { sampleTrips } from '../../dev/simulation/sampleTrips';
import testLogins from '../../dev/testLogins.json';
import { getTimeFromNow } from './time';

async function createClient(server, extraHTTPHeaders) {
  const context = await request.newContext({
    baseURL: server.url,
    extraHTTPHeaders,
    failOnStatusCode: true,
  });
  const createMethod = (method) => async (path, data) => {
    const response = await context.fetch(path, { method, data });
    return response.status() === 204 ? undefined : response.json();
  };
  return {
    get: createMethod('GET'),
    post: createMethod('POST'),
    put: createMethod('PUT'),
    patch: createMethod('PATCH'),
    context,
  };
}

/** Signs in as the test dispatcher. */
export async function createDispatchClient(server) {
  const client = await createClient(server);
  const { email, password } = testLogins.dispatcher;
  await client.post('/dispatch/login', { email, password });
  const { drivers } = await client.get('/dispatch/drivers');
  const testDriver = drivers.find((driver) => driver.phone === testLogins.driver.phone);

  return {
    ...client,
    testDriver,
    /** By default: the short sample trip, for the test driver, 20 minutes from now. */
    createTrip: (fields) =>
      client.post('/dispatch/trips', {
        ...sampleTrips.short,
        driverId: testDriver.id,
        scheduledAt: getTimeFromNow(20),
        ...fields,
      }),
    getTrip: (tripId) => client.get(`/dispatch/trips/${tripId}`),
    cancelTrip: (tripId, reason) => client.post(`/dispatch/trips/${tripId}/cancel`, { reason }),
    setDriverStatus: (driverId, status) =>
      client.patch(`/dispatch/drivers/${driverId}`, { status }),
  };
}

/** Signs in through the API, which ends that driver's session in the app. A new number registers as pending. */
export async function createDriverClient(server, { phone, ...details } = testLogins.driver) {
  const anonymous = await createClient(server);
  await anonymous.post('/auth/code', { phone });
  const code = await server.getLatestCode(phone);
  const { token } = await anonymous.post('/auth/verify', { phone, code });
  await server.resetRateLimits();

  const client = await createClient(server, { Authorization: `Bearer ${token}` });
  const driver = await client.post('/drivers', { ...details, termsAccepted: true });
  return { ...client, driver };
}
