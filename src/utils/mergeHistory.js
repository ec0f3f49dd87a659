import { formatDayKey } from './dayGroups';
import { getEndTime, hasEnded } from './tripSelectors';

const EMPTY_TOTALS = { tripCount: 0, distanceM: 0, durationS: 0 };
const EMPTY_PAGE = { trips: [], nextCursor: null, totals: EMPTY_TOTALS, dailyTotals: [] };

function addTotals(totals, difference) {
  return {
    ...totals,
    tripCount: totals.tripCount + difference.tripCount,
    distanceM: totals.distanceM + difference.distanceM,
    durationS: totals.durationS + difference.durationS,
  };
}

/** What `trip` adds to totals that already include `countedTrip`, its older version, if any. */
function getDifference(trip, countedTrip) {
  return {
    tripCount: countedTrip ? 0 : 1,
    distanceM: trip.distanceM - (countedTrip?.distanceM ?? 0),
    durationS: trip.durationS - (countedTrip?.durationS ?? 0),
  };
}

/**
 * Combines the server's `pages` with the phone's `cachedTrips` that ended in `range`, so that a
 * completion that is unsynced, or newer than the pages, is listed and counted exactly once.
 */
export function mergeHistory(pages, cachedTrips, range) {
  const [firstPage = EMPTY_PAGE] = pages;
  const serverTrips = pages.flatMap((page) => page.trips);
  const loadedFrom = pages.at(-1)?.nextCursor ? getEndTime(serverTrips.at(-1)) : -Infinity;

  const tripsById = new Map(serverTrips.map((trip) => [trip.id, trip]));
  const totalsByDate = new Map(firstPage.dailyTotals.map((total) => [total.date, total]));
  let { totals } = firstPage;

  for (const trip of cachedTrips.filter(hasEnded)) {
    const endTime = getEndTime(trip);
    const serverTrip = tripsById.get(trip.id);
    const isInRange = endTime >= range.from && endTime < range.to;
    const isOnLaterPage = !trip.isCompletionPending && endTime <= loadedFrom;
    const isOutdated = serverTrip && serverTrip.version > trip.version;
    if (!isInRange || isOnLaterPage || isOutdated) continue;

    const difference = getDifference(trip, serverTrip);
    const date = formatDayKey(endTime);
    tripsById.set(trip.id, trip);
    totals = addTotals(totals, difference);
    totalsByDate.set(
      date,
      addTotals(totalsByDate.get(date) ?? { date, ...EMPTY_TOTALS }, difference),
    );
  }

  return {
    trips: [...tripsById.values()].sort((first, second) => getEndTime(second) - getEndTime(first)),
    totals,
    dailyTotals: [...totalsByDate.values()],
  };
}
