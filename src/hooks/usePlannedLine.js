import { useMemo } from 'react';

import { simplifyPath } from '../utils/simplifyPath';
import { usePlannedRoute } from './useTripProgress';

/**
 * Returns the map line of the planned route, and the points that frame it. Without a route, the
 * line is a dashed one between the stops.
 */
export default function usePlannedLine(trip, kind) {
  const { pickup, dropoff } = trip;
  const route = usePlannedRoute(trip);
  return useMemo(() => {
    const plannedLine =
      route.length > 1
        ? { id: 'planned', kind, points: simplifyPath(route) }
        : { id: 'straight', kind: 'straight', points: [pickup, dropoff] };
    return { plannedLine, boundsPoints: [pickup, dropoff, ...plannedLine.points] };
  }, [route, kind, pickup, dropoff]);
}
