import { randomUUID } from 'node:crypto';
import polyline from '@mapbox/polyline';

import { isTransitionApplied } from '../src/sync/deriveTrip';
import { sortUniquePoints } from '../src/tracking/distance';
import { getDrivenPath } from '../src/tracking/drivenPath';
import { getEndTime, hasEnded } from '../src/utils/tripSelectors';
import { buildDriver } from './builders';

export const SIGN_IN_CODE = '123456';

const SYNC_OVERLAP_MS = 60_000;
const RECENTLY_ENDED_MS = 48 * 60 * 60 * 1000;
const MAX_ACCURACY_M = 50;

export class RouteError extends Error {
  constructor(status, code, trip) {
    super(code);
    this.response = { status, data: { error: { code, message: code }, trip } };
  }
}

function sumTrips(trips) {
  const sum = (field) => trips.reduce((total, trip) => total + trip[field], 0);
  return { tripCount: trips.length, distanceM: sum('distanceM'), durationS: sum('durationS') };
}

/** Creates the handlers of the driver routes, keyed by the contract's `operationId`. */
export function createRoutes(server) {
  const { drivers, sessions, tickets, trips } = server;
  const toIso = (timestamp) => new Date(timestamp).toISOString();
  const getTrips = (driver) => [...trips.values()].filter((trip) => trip.driverId === driver.id);

  function getTrip({ id, driver }) {
    if (trips.get(id)?.driverId !== driver.id) throw new RouteError(404, 'not_found');
    return trips.get(id);
  }

  /** Points and paths are also for a trip's former driver. */
  function getCurrentOrFormerTrip(id, driver) {
    return server.formerDriverIds.get(id) === driver.id ? trips.get(id) : getTrip({ id, driver });
  }

  function issueToken(phone) {
    const token = `token-${randomUUID()}`;
    sessions.set(token, phone);
    return token;
  }

  function applyTransition(request, type, requiredStatus, getChanges) {
    const trip = getTrip(request);
    if (isTransitionApplied(trip, type)) return trip;
    if (trip.status !== requiredStatus) throw new RouteError(409, 'invalid_transition', trip);
    const ageMs = Date.parse(request.body.sentAt) - Date.parse(request.body.occurredAt);
    return server.editTrip(trip.id, getChanges(server.getTime() - Math.max(0, ageMs), trip));
  }

  return {
    requestCode() {},
    verifyCode({ body: { phone, code } }) {
      if (code !== SIGN_IN_CODE) throw new RouteError(400, 'invalid_code');
      server.revokeSessions(phone);
      return { token: issueToken(phone), driver: drivers.get(phone) ?? null };
    },
    refreshToken: ({ phone }) => ({ token: issueToken(phone) }),
    logoutDriver: ({ phone }) => server.revokeSessions(phone),
    registerDriver: ({ phone, driver, body: { name, plate, seats } }) =>
      driver ?? server.addDriver(buildDriver({ phone, name, plate, seats, status: 'pending' })),
    getCurrentDriver: ({ driver }) => driver,
    deleteCurrentDriver({ phone }) {
      server.revokeSessions(phone);
      drivers.delete(phone);
    },
    getAppConfig: () => server.config,
    syncTrips({ driver, params: { updatedSince } }) {
      const ownTrips = getTrips(driver);
      const isIncluded = (trip) =>
        updatedSince
          ? trip.updatedAt >= updatedSince
          : !hasEnded(trip) || getEndTime(trip) >= server.getTime() - RECENTLY_ENDED_MS;
      return {
        trips: ownTrips.filter(isIncluded),
        nonTerminalTripIds: ownTrips.filter((trip) => !hasEnded(trip)).map((trip) => trip.id),
        nextUpdatedSince: toIso(server.getTime() - SYNC_OVERLAP_MS),
      };
    },
    getTrip,
    getTripPath({ id, driver }) {
      const points = sortUniquePoints(server.getPoints(getCurrentOrFormerTrip(id, driver).id));
      const coordinates = getDrivenPath(points).map(({ lat, lng }) => [lat, lng]);
      return { polyline: polyline.encode(coordinates), pointCount: points.length };
    },
    acceptTrip: (request) =>
      applyTransition(request, 'accept', 'assigned', () => ({ status: 'accepted' })),
    startTrip: (request) =>
      applyTransition(request, 'start', 'accepted', (time, trip) => {
        const isBusy = getTrips(request.driver).some(({ status }) => status === 'in_progress');
        if (isBusy) throw new RouteError(409, 'trip_in_progress', trip);
        return { status: 'in_progress', startedAt: toIso(time) };
      }),
    completeTrip: (request) =>
      applyTransition(request, 'complete', 'in_progress', (time, trip) => ({
        status: 'completed',
        completedAt: toIso(Math.max(time, Date.parse(trip.startedAt))),
        ...server.measureTrip(trip, time),
      })),
    uploadLocations({ driver, body: { tripId, points } }) {
      const trip = getCurrentOrFormerTrip(tripId, driver);
      const validPoints = points.filter(({ accuracyM }) => accuracyM <= MAX_ACCURACY_M);
      const storedCount = server.storePoints(tripId, validPoints);
      if (hasEnded(trip)) {
        const { distanceM } = server.measureTrip(trip, getEndTime(trip));
        if (distanceM !== trip.distanceM) server.editTrip(tripId, { distanceM });
      }
      const isTripInProgress = trip.status === 'in_progress' && trip.driverId === driver.id;
      return { storedCount, rejectedCount: points.length - validPoints.length, isTripInProgress };
    },
    getHistory({ driver, params: { from, to, cursor, timeZone = 'UTC' } }) {
      const endedTrips = getTrips(driver)
        .filter(hasEnded)
        .filter((trip) => getEndTime(trip) >= Date.parse(from))
        .filter((trip) => getEndTime(trip) < Date.parse(to))
        .sort((first, second) => getEndTime(second) - getEndTime(first));
      const dateFormat = new Intl.DateTimeFormat('sv', { timeZone });
      const dates = endedTrips.map((trip) => dateFormat.format(getEndTime(trip)));
      const startIndex = Number(cursor ?? 0);
      const endIndex = startIndex + server.historyPageSize;
      return {
        trips: endedTrips.slice(startIndex, endIndex),
        nextCursor: endIndex < endedTrips.length ? String(endIndex) : null,
        totals: sumTrips(endedTrips),
        dailyTotals: [...new Set(dates)].reverse().map((date) => ({
          date,
          ...sumTrips(endedTrips.filter((_, index) => dates[index] === date)),
        })),
      };
    },
    createTicket({ driver, body: { id = randomUUID(), subject, message, tripId = null } }) {
      const fields = { id, driverId: driver.id, subject, message, tripId, status: 'open' };
      if (!tickets.has(id)) {
        tickets.set(id, { ...fields, hasAttachment: false, createdAt: toIso(server.getTime()) });
      }
      return tickets.get(id);
    },
    putTicketAttachment({ id }) {
      tickets.get(id).hasAttachment = true;
    },
    reverseGeocode: () => ({ address: server.address }),
  };
}
