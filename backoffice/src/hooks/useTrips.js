import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { decodePolyline } from '../../../src/utils/polyline';
import { getPollingOptions } from '../services/queryClient';
import * as tripApi from '../services/tripApi';
import { downloadFile } from '../utils/downloadFile';
import { usePagedQuery } from './usePagedQuery';

const POLL_INTERVAL_MS = 2000;

const getTripKey = (id) => ['trips', 'detail', id];
const selectPath = ({ polyline }) => decodePolyline(polyline);

export function useTripList(params, { enabled }) {
  return usePagedQuery({ itemsKey: 'trips', params, fetchPage: tripApi.listTrips, enabled });
}

export function useTrip(id) {
  return useQuery({
    queryKey: getTripKey(id),
    queryFn: () => tripApi.getTrip(id),
    enabled: Boolean(id),
    // A form must not start from an old cached version.
    gcTime: 0,
    ...getPollingOptions(POLL_INTERVAL_MS),
  });
}

/** The points that `driverId` drove on `trip`. Polls while the trip is in progress. */
export function useTripPath(trip, driverId) {
  return useQuery({
    queryKey: ['trips', 'path', trip.id, driverId, trip.version],
    queryFn: () => tripApi.getTripPath(trip.id, driverId),
    select: selectPath,
    enabled: Boolean(driverId),
    ...(trip.status === 'in_progress' && getPollingOptions(POLL_INTERVAL_MS)),
  });
}

export function useAuditLog(tripId) {
  return useQuery({
    queryKey: ['trips', 'auditLog', tripId],
    queryFn: () => tripApi.getAuditLog(tripId),
    select: ({ entries }) => entries,
    ...getPollingOptions(POLL_INTERVAL_MS),
  });
}

/** A mutation whose `mutationFn` resolves with the changed trip. */
export function useTripMutation(mutationFn) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn,
    onSuccess: (trip) => queryClient.setQueryData(getTripKey(trip.id), (cached) => cached && trip),
  });
}

export const useAssignTrip = () => useTripMutation(tripApi.assignTrip);
export const useCancelTrip = () => useTripMutation(tripApi.cancelTrip);
export const useCompleteTrip = () => useTripMutation(tripApi.completeTrip);

export function useExportTrips() {
  return useMutation({
    mutationFn: async ({ params, fileName }) =>
      downloadFile(await tripApi.exportTrips(params), fileName),
  });
}
