import { AxiosError } from 'axios';

import { getPathDistanceM } from '../src/tracking/distance';
import { isUpcoming } from '../src/utils/tripSelectors';
import { assertValidResponse, getSuccessStatus, matchRequest } from './apiContract';
import { buildAppConfig, buildTrip } from './builders';
import { createRoutes, RouteError } from './serverRoutes';
import { createSocketServer } from './socketServer';

const UNREGISTERED_OPERATIONS = ['registerDriver', 'getAppConfig', 'logoutDriver', 'refreshToken'];

/** Interceptors for `server.intercept`. Each receives the function that handles the request. */
export const faults = {
  unreachable() {
    throw new AxiosError('Network Error', 'ERR_NETWORK');
  },
  lostResponse(handleRequest) {
    handleRequest();
    throw new AxiosError('timeout exceeded', 'ECONNABORTED');
  },
  slowResponse: (durationMs) => (handleRequest, request) =>
    durationMs > request.timeout ? faults.lostResponse(handleRequest) : handleRequest(),
  noResponse: () => new Promise(() => {}),
  captivePortal: () => ({ status: 200, data: '<html>Sign in to Wi-Fi</html>' }),
  proxyError: (status) => () => ({ status, data: '<html>Proxy error</html>' }),
  apiError:
    (status, code, { fields, headers } = {}) =>
    () => ({ status, headers, data: { error: { code, message: code, fields } } }),
};

/** Creates the driver API in memory. Requests, responses and events must match the contract. */
export function createInMemoryServer() {
  const pointsByTripId = new Map();
  const interceptors = new Set();
  const server = {
    drivers: new Map(),
    sessions: new Map(),
    trips: new Map(),
    formerDriverIds: new Map(),
    tickets: new Map(),
    config: buildAppConfig(),
    address: '500 Market Street',
    historyPageSize: 50,
    // The phone's clock is `Date.now()`; the server's differs from it by this much.
    clockOffsetMs: 0,
    requests: [],
    contractViolations: [],
    sockets: createSocketServer((token) => {
      const driver = server.drivers.get(server.sessions.get(token));
      return driver?.status === 'suspended' ? null : driver?.id;
    }),

    getTime: () => Date.now() + server.clockOffsetMs,
    getPoints: (tripId) => [...(pointsByTripId.get(tripId)?.values() ?? [])],
    getRequests: (operationId) =>
      server.requests.filter((request) => request.operationId === operationId),

    storePoints(tripId, points) {
      const storedPoints = pointsByTripId.get(tripId) ?? new Map();
      const newPoints = points.filter((point) => !storedPoints.has(point.recordedAt));
      for (const point of newPoints) {
        storedPoints.set(point.recordedAt, { ...point, timestamp: Date.parse(point.recordedAt) });
      }
      pointsByTripId.set(tripId, storedPoints);
      return newPoints.length;
    },
    measureTrip({ id, startedAt }, endTime) {
      const durationMs = startedAt ? Math.max(0, endTime - Date.parse(startedAt)) : 0;
      return {
        distanceM: Math.round(getPathDistanceM(server.getPoints(id))),
        durationS: Math.round(durationMs / 1000),
      };
    },

    saveTrip(tripId, changes) {
      const trip = server.trips.get(tripId);
      const updatedAt = new Date(server.getTime()).toISOString();
      server.trips.set(tripId, { ...trip, ...changes, version: trip.version + 1, updatedAt });
      return server.trips.get(tripId);
    },
    revokeSessions(phone) {
      server.sessions.forEach((owner, token) => owner === phone && server.sessions.delete(token));
      server.sockets.closeSockets(server.drivers.get(phone)?.id, 4401);
    },

    addDriver(driver) {
      server.drivers.set(driver.phone, driver);
      return driver;
    },
    setDriverStatus({ phone }, status) {
      const driver = server.addDriver({ ...server.drivers.get(phone), status });
      if (status !== 'suspended') {
        server.sockets.emitEvent(driver.id, { type: 'driver.updated', driver });
        return;
      }
      server.sockets.closeSockets(driver.id, 4401);
      for (const trip of server.trips.values()) {
        if (trip.driverId === driver.id && isUpcoming(trip)) server.unassignTrip(trip.id);
      }
    },
    assignTrip(driver, overrides) {
      const updatedAt = new Date(server.getTime()).toISOString();
      const trip = buildTrip({ driverId: driver.id, updatedAt, ...overrides });
      server.trips.set(trip.id, trip);
      server.sockets.emitEvent(driver.id, { type: 'trip.assigned', trip });
      return trip;
    },
    editTrip(tripId, changes, type = 'trip.updated') {
      const trip = server.saveTrip(tripId, changes);
      server.sockets.emitEvent(trip.driverId, { type, trip });
      return trip;
    },
    cancelTrip(tripId, cancelReason = null) {
      const changes = {
        status: 'cancelled',
        cancelledAt: new Date(server.getTime()).toISOString(),
        cancelReason,
        ...server.measureTrip(server.trips.get(tripId), server.getTime()),
      };
      server.editTrip(tripId, changes, 'trip.cancelled');
    },
    unassignTrip(tripId) {
      const { driverId } = server.trips.get(tripId);
      server.formerDriverIds.set(tripId, driverId);
      server.saveTrip(tripId, { status: 'unassigned', driverId: null });
      server.sockets.emitEvent(driverId, { type: 'trip.removed', tripId });
    },

    /** Routes `count` requests of `operationId`, or of `*`, to `handler`. Returns its removal. */
    intercept(operationId, handler, count = Infinity) {
      const interceptor = { operationId, handler, count };
      interceptors.add(interceptor);
      return () => interceptors.delete(interceptor);
    },
  };
  const routes = createRoutes(server);

  function authenticate({ operationId, security }, token) {
    if (security.length === 0) return {};
    const phone = server.sessions.get(token);
    const driver = server.drivers.get(phone);
    if (!phone) throw new RouteError(401, 'unauthorized');
    if (driver?.status === 'suspended') throw new RouteError(403, 'driver_suspended');
    if (!driver && !UNREGISTERED_OPERATIONS.includes(operationId)) {
      throw new RouteError(403, 'registration_required');
    }
    return { phone, driver };
  }

  function runRoute(operation, request) {
    try {
      const caller = authenticate(operation, request.token);
      const data = routes[operation.operationId]({ ...request, ...caller });
      return { status: getSuccessStatus(operation), data };
    } catch (error) {
      if (error instanceof RouteError) return error.response;
      throw error;
    }
  }

  async function handleRequest({ method, url: path, params = {}, data, headers, timeout }) {
    const body = typeof data === 'string' ? JSON.parse(data) : data;
    const { operation, id } = matchRequest({ method, path, body });
    const { operationId } = operation;
    const token = headers.get('Authorization')?.replace('Bearer ', '');
    const request = { operationId, id, params, body, token, timeout, time: server.getTime() };
    server.requests.push(request);

    function respond() {
      const response = runRoute(operation, request);
      assertValidResponse(operation, response);
      return response;
    }

    const interceptor = [...interceptors].find(
      (candidate) => candidate.count > 0 && [operationId, '*'].includes(candidate.operationId),
    );
    if (interceptor) interceptor.count -= 1;
    const response = await (interceptor ? interceptor.handler(respond, request) : respond());
    return { headers: {}, ...response, data: JSON.stringify(response.data) ?? '' };
  }

  server.transport = {
    createSocket: server.sockets.createSocket,
    // The app treats any rejection as a network failure, so a violation is recorded as well.
    sendRequest: (config) =>
      handleRequest(config).catch((error) => {
        if (!error.isAxiosError) server.contractViolations.push(error.message);
        throw error;
      }),
  };
  return server;
}
