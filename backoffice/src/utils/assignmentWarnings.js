import { formatCount } from '../../../src/utils/formatCount';
import { formatRoute } from './tripText';

export function getAssignmentWarnings({ driver, passengerCount, nearbyTrips = [], timeFormat }) {
  const warnings = nearbyTrips.map(
    (trip) =>
      `${driver.name} has another trip at ${timeFormat.formatTime(trip.scheduledAt)}: ${formatRoute(trip)}.`,
  );
  if (passengerCount > driver.seats) {
    const seats = formatCount(driver.seats, 'seat');
    warnings.unshift(`${passengerCount} passengers, but ${driver.plate} has only ${seats}.`);
  }
  return warnings;
}
