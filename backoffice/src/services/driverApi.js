/** @import { Driver, DriverList, DriverPatch } from '../../../src/services/apiTypes' */
import { apiClient } from './apiClient';

/** @returns {Promise<DriverList>} */
export const listDrivers = (params, signal) => apiClient.get('/drivers', { params, signal });

/** @returns {Promise<Driver[]>} */
export async function listAllDrivers() {
  const drivers = [];
  let cursor;
  do {
    const page = await listDrivers({ cursor });
    drivers.push(...page.drivers);
    cursor = page.nextCursor;
  } while (cursor);
  return drivers;
}

/** @param {DriverPatch & { id: string }} request */
export const updateDriver = ({ id, ...patch }) => apiClient.patch(`/drivers/${id}`, patch);
