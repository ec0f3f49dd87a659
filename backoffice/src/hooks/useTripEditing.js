import { useState } from 'react';
import { v4 as createId } from 'uuid';

import { useConfig } from '../context/ConfigContext';
import { assignTrip, createTrip, updateTrip } from '../services/tripApi';
import { getChangedFields, toFormValues, toTripFields } from '../utils/tripForm';
import { useTripMutation } from './useTrips';

const isEmpty = (object) => Object.keys(object).length === 0;

/**
 * Saves the fields of `values` that differ from `baseTrip`. A newer version is a conflict only if
 * it changed a field of the form: a driver's Accept, for example, also increases the version.
 */
async function saveChanges(baseTrip, values, timeZone) {
  const baseValues = toFormValues(baseTrip, timeZone);
  const changes = getChangedFields(baseValues, values, timeZone);
  if (isEmpty(changes)) return baseTrip;
  try {
    return await updateTrip({ id: baseTrip.id, version: baseTrip.version, ...changes });
  } catch (error) {
    if (error.code !== 'version_conflict') throw error;
    const theirChanges = getChangedFields(baseValues, toFormValues(error.trip, timeZone), timeZone);
    if (!isEmpty(theirChanges)) throw error;
    return saveChanges(error.trip, values, timeZone);
  }
}

export function useSaveTripEdit() {
  const { timeZone } = useConfig();
  return useTripMutation(({ baseTrip, values }) => saveChanges(baseTrip, values, timeZone));
}

/** Every attempt sends the same id, so a retry after a lost response creates no second trip. */
export function useSaveNewTrip() {
  const { timeZone } = useConfig();
  const [id] = useState(() => createId());
  return useTripMutation(async (values) => {
    const driverId = values.driver?.id ?? null;
    const storedTrip = await createTrip({ id, driverId, ...toTripFields(values, timeZone) });
    // A retry returns the first attempt's trip, which lacks what was edited in between.
    const trip = await saveChanges(storedTrip, values, timeZone);
    return trip.driverId === driverId ? trip : assignTrip({ id, driverId, version: trip.version });
  });
}
