import { create as createAxios } from 'axios';

import { apiUrl } from '../previewSettings';
import testLogins from '../testLogins.json';

const client = createAxios({ baseURL: apiUrl, withCredentials: true, timeout: 10_000 });

let isSignedIn = false;

async function callDispatch(method, path, data) {
  if (!isSignedIn) {
    const { email, password } = testLogins.dispatcher;
    await client.post('/dispatch/login', { email, password });
    isSignedIn = true;
  }
  try {
    return (await client.request({ method, url: `/dispatch${path}`, data })).data;
  } catch (error) {
    // The back office shares this cookie, so signing out there ends this session too.
    if (error.response?.status === 401) isSignedIn = false;
    throw error;
  }
}

export async function listSmsMessages() {
  return (await client.get('/dev/sms')).data.messages;
}

export function approveDriver(driverId) {
  return callDispatch('patch', `/drivers/${driverId}`, { status: 'active' });
}

export function assignTrip(sampleTrip, driverId) {
  const scheduledAt = new Date(Date.now() + 10 * 60_000).toISOString();
  return callDispatch('post', '/trips', { ...sampleTrip, driverId, scheduledAt });
}

export function cancelTrip(tripId) {
  return callDispatch('post', `/trips/${tripId}/cancel`, { reason: 'The passengers cancelled.' });
}
