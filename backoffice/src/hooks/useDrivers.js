import { useMutation, useQuery } from '@tanstack/react-query';

import { listAllDrivers, listDrivers, updateDriver } from '../services/driverApi';
import { usePagedQuery } from './usePagedQuery';

export function useDriverList(params) {
  return usePagedQuery({ itemsKey: 'drivers', params, fetchPage: listDrivers });
}

/** Every driver, so that a picker filters without a request per keystroke. */
export function useAllDrivers() {
  return useQuery({ queryKey: ['drivers', 'all'], queryFn: listAllDrivers });
}

export function useUpdateDriver() {
  return useMutation({ mutationFn: updateDriver });
}
