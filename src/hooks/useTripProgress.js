import { useMemo } from 'react';

import { decodePolyline } from '../utils/polyline';
import { getRouteProgress } from '../utils/routeProgress';
import useServiceStore from './useServiceStore';

/** The points of the trip's planned route; empty without one. */
export function usePlannedRoute({ plannedPolyline }) {
  return useMemo(() => decodePolyline(plannedPolyline), [plannedPolyline]);
}

/** Re-renders the caller on each fix. `progress` is null without a planned route. */
export function useTripProgress(trip) {
  const route = usePlannedRoute(trip);
  const position = useServiceStore('tracking', (state) => state.position);
  const drivenM = useServiceStore('tracking', (state) => state.distanceM);
  const progress = useMemo(
    () => getRouteProgress(route, position, drivenM),
    [route, position, drivenM],
  );
  return { drivenM, progress };
}
