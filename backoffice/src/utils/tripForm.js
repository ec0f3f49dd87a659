import { resolveWallTime, toWallTime } from './wallTime';

const EDITABLE_FIELDS = [
  'scheduledAt',
  'pickup',
  'dropoff',
  'passengerCount',
  'reference',
  'notes',
];

const normalizeStop = (stop) =>
  stop && { lat: stop.lat, lng: stop.lng, address: stop.address.trim(), label: stop.label || null };

export function getEmptyFormValues(timeZone, now) {
  return {
    scheduledAt: { date: toWallTime(now, timeZone).date, time: '', offsetMin: null },
    pickup: null,
    dropoff: null,
    passengerCount: 1,
    reference: '',
    notes: '',
    driver: null,
  };
}

export function toFormValues(trip, timeZone) {
  return {
    scheduledAt: toWallTime(trip.scheduledAt, timeZone),
    pickup: trip.pickup,
    dropoff: trip.dropoff,
    passengerCount: trip.passengerCount,
    reference: trip.reference ?? '',
    notes: trip.notes ?? '',
    driver: trip.driver,
  };
}

/** A copy leaves out what identifies one booking: its date, reference and driver. */
export function toDuplicateFormValues(trip, timeZone) {
  const values = toFormValues(trip, timeZone);
  return {
    ...values,
    scheduledAt: { date: '', time: values.scheduledAt.time, offsetMin: null },
    reference: '',
    driver: null,
  };
}

/** Converts form values to the API's fields, without the driver. */
export function toTripFields(values, timeZone) {
  return {
    scheduledAt: resolveWallTime(values.scheduledAt, timeZone).instant,
    pickup: normalizeStop(values.pickup),
    dropoff: normalizeStop(values.dropoff),
    passengerCount: values.passengerCount,
    reference: values.reference.trim(),
    notes: values.notes.replaceAll('\r\n', '\n').trim(),
  };
}

/** The API fields of `values` that differ from `baseValues`. */
export function getChangedFields(baseValues, values, timeZone) {
  const baseFields = toTripFields(baseValues, timeZone);
  const fields = toTripFields(values, timeZone);
  return Object.fromEntries(
    EDITABLE_FIELDS.filter(
      (name) => JSON.stringify(baseFields[name]) !== JSON.stringify(fields[name]),
    ).map((name) => [name, fields[name]]),
  );
}

export const getDriverId = (values) => values.driver?.id ?? null;

/**
 * The last of `attempts`, the values that one form has submitted. A field of `storedValues` that
 * matches no attempt was set by another dispatcher, and is kept.
 */
export function getRetryValues(storedValues, attempts, timeZone) {
  const values = { ...attempts.at(-1) };
  const differences = attempts.map((attempt) => getChangedFields(attempt, storedValues, timeZone));
  for (const name of EDITABLE_FIELDS) {
    if (differences.every((fields) => name in fields)) values[name] = storedValues[name];
  }
  if (!attempts.map(getDriverId).includes(getDriverId(storedValues))) {
    values.driver = storedValues.driver;
  }
  return values;
}
