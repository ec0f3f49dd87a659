import { useRef } from 'react';

import { useConfig } from '../context/ConfigContext';
import { assignTrip, createTrip, updateTrip } from '../services/tripApi';
import {
  getChangedFields,
  getDriverId,
  getRetryValues,
  toFormValues,
  toTripFields,
} from '../utils/tripForm';
import { useTripMutation } from './useTrips';

const isEmpty = (object) => Object.keys(object).length === 0;

/**
 * Saves the fields of `values` that differ from `baseTrip`. A newer version is a conflict only if
 * someone else changed a field of the form: a driver's Accept also increases the version, and so
 * does an earlier attempt whose response was lost.
 */
async function saveChanges(baseTrip, values, timeZone) {
  const baseValues = toFormValues(baseTrip, timeZone);
  const changes = getChangedFields(baseValues, values, timeZone);
  if (isEmpty(changes)) return baseTrip;
  try {
    return await updateTrip({ id: baseTrip.id, version: baseTrip.version, ...changes });
  } catch (error) {
    if (error.code !== 'version_conflict') throw error;
    const storedValues = toFormValues(error.trip, timeZone);
    const storedChanges = getChangedFields(baseValues, storedValues, timeZone);
    const differences = getChangedFields(storedValues, values, timeZone);
    if (Object.keys(storedChanges).some((name) => name in differences)) throw error;
    return saveChanges(error.trip, values, timeZone);
  }
}

export function useSaveTripEdit() {
  const { timeZone } = useConfig();
  return useTripMutation(({ baseTrip, values }) => saveChanges(baseTrip, values, timeZone));
}

/** Every attempt sends the same `id`, so a retry after a lost response creates no second trip. */
export function useSaveNewTrip(id) {
  const { timeZone } = useConfig();
  const attempts = useRef([]);
  return useTripMutation(async (values) => {
    attempts.current.push(values);
    const storedTrip = await createTrip({
      id,
      driverId: getDriverId(values),
      ...toTripFields(values, timeZone),
    });
    // A retry returns an earlier attempt's trip, which lacks what was edited in between.
    const retryValues = getRetryValues(
      toFormValues(storedTrip, timeZone),
      attempts.current,
      timeZone,
    );
    const trip = await saveChanges(storedTrip, retryValues, timeZone);
    const driverId = getDriverId(retryValues);
    if (driverId === storedTrip.driverId) return trip;
    return assignTrip({ id, driverId, version: trip.version });
  });
}
