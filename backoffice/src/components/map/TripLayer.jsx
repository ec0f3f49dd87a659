import { useMemo } from 'react';

import { decodePolyline } from '../../../../src/utils/polyline';
import { useTripPath } from '../../hooks/useTrips';
import MapCamera from './MapCamera';
import RouteLine from './RouteLine';
import StopMarker from './StopMarker';

const NO_POINTS = [];

/** A trip's stops, planned route and the path that `driverId` drove, with the map fitted to them. */
export default function TripLayer({ trip, driverId = trip.driverId, vehicle, fitOptions }) {
  const { pickup, dropoff, plannedPolyline } = trip;
  const { data: drivenPath = NO_POINTS, isLoadingError } = useTripPath(trip, driverId);
  const plannedRoute = useMemo(
    () => (plannedPolyline ? decodePolyline(plannedPolyline) : [pickup, dropoff]),
    [plannedPolyline, pickup, dropoff],
  );
  const hasStarted = Boolean(trip.startedAt) || drivenPath.length > 0;

  return (
    <>
      <RouteLine
        points={plannedRoute}
        color={hasStarted ? 'plannedRoute' : 'accent'}
        isDashed={!plannedPolyline}
        className="planned-route"
      />
      <RouteLine points={drivenPath} color="accent" className="driven-path" />
      <StopMarker stop={pickup} kind="pickup" />
      <StopMarker stop={dropoff} kind="dropoff" />
      <MapCamera
        points={[pickup, dropoff, ...plannedRoute, ...drivenPath, ...(vehicle ? [vehicle] : [])]}
        fitKey={`${trip.id} ${driverId}`}
        fitOptions={fitOptions}
      />
      {isLoadingError && (
        <p
          role="alert"
          className="absolute bottom-8 right-3 rounded-full bg-dangerTint px-3 py-1 text-caption text-danger"
        >
          Couldn’t load the driven path
        </p>
      )}
    </>
  );
}
