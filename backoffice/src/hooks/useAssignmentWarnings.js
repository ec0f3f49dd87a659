import { useQuery } from '@tanstack/react-query';
import { addMinutes } from 'date-fns';

import { useTimeFormat } from '../context/TimeFormatContext';
import { listTrips } from '../services/tripApi';
import { getAssignmentWarnings } from '../utils/assignmentWarnings';

const NEARBY_WINDOW_MIN = 60;

async function listNearbyTrips({ tripId, driverId, scheduledAt }) {
  const { trips } = await listTrips({
    driverId,
    status: ['assigned', 'accepted', 'in_progress'],
    from: addMinutes(scheduledAt, -NEARBY_WINDOW_MIN).toISOString(),
    // The range is half-open, and a trip exactly one window later is included.
    to: addMinutes(scheduledAt, NEARBY_WINDOW_MIN + 1).toISOString(),
    order: 'asc',
  });
  return trips.filter(({ id }) => id !== tripId);
}

/**
 * The warnings for giving a trip to `driver`. `hasUnseenWarnings` waits for a check that is still
 * running, so that a quick submit cannot skip its result.
 */
export function useAssignmentWarnings({ tripId, driver, scheduledAt, passengerCount }) {
  const timeFormat = useTimeFormat();
  const params = { tripId, driverId: driver?.id, scheduledAt };
  const nearbyTrips = useQuery({
    queryKey: ['trips', 'nearby', params],
    queryFn: () => listNearbyTrips(params),
    enabled: Boolean(driver && scheduledAt),
    gcTime: 0,
    retry: false,
  });

  async function hasUnseenWarnings() {
    if (!nearbyTrips.isLoading) return false;
    const { data, isError } = await nearbyTrips.refetch({ cancelRefetch: false });
    return isError || data.length > 0;
  }

  const warnings = driver
    ? getAssignmentWarnings({ driver, passengerCount, nearbyTrips: nearbyTrips.data, timeFormat })
    : [];
  if (nearbyTrips.isError) warnings.push('The driver’s other trips couldn’t be checked.');
  return { warnings, hasUnseenWarnings };
}
