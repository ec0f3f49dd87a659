import { sampleStops, sampleTrips } from '../../dev/simulation/sampleTrips';
import { createDriverClient } from '../support/apiClients';
import { getTimeFromNow } from '../support/time';
import { createActiveDriver, drivers, saveSampleStops, startTrip } from './support';

/** A busy morning: trips in every status, a lost signal, a late trip and a new driver. */
export async function seedMorning(server, dispatch) {
  const { hotel, station, campus, airport } = sampleStops;
  await saveSampleStops(dispatch);
  const marcus = await createDriverClient(server);
  const lena = await createActiveDriver(server, dispatch, drivers.lena);
  const tom = await createActiveDriver(server, dispatch, drivers.tom);
  await createDriverClient(server, drivers.priya);

  const createTrip = (client, minutes, fields) =>
    dispatch.createTrip({
      driverId: client?.driver.id ?? null,
      scheduledAt: getTimeFromNow(minutes),
      ...fields,
    });

  const completedTrip = await createTrip(tom, -20, { ...sampleTrips.medium, reference: 'B-2038' });
  await startTrip(tom, completedTrip, { minutesAgo: 19, fraction: 1 });
  await tom.post(`/trips/${completedTrip.id}/complete`);

  const drivenTrip = await createTrip(marcus, -14, { ...sampleTrips.long, reference: 'B-2041' });
  const acceptedTrip = await createTrip(marcus, 53, {
    pickup: airport,
    dropoff: campus,
    passengerCount: 11,
  });
  await startTrip(marcus, drivenTrip);
  await marcus.post(`/trips/${acceptedTrip.id}/accept`);

  const silentTrip = await createTrip(lena, -12, { ...sampleTrips.medium, passengerCount: 18 });
  await startTrip(lena, silentTrip, { fraction: 0.7, ageS: 180 });

  const lateTrip = await createTrip(tom, -2, {
    pickup: airport,
    dropoff: station,
    passengerCount: 3,
  });
  await server.runQuery('UPDATE trip_assignments SET reminder_sent_at = now() WHERE trip_id = $1', [
    lateTrip.id,
  ]);

  await createTrip(null, 180, {
    pickup: campus,
    dropoff: hotel,
    passengerCount: 12,
  });
  const cancelledTrip = await createTrip(null, 240, { reference: 'B-2050' });
  await dispatch.cancelTrip(cancelledTrip.id, 'Flight cancelled');

  return { marcus, lena, completedTrip, drivenTrip, lateTrip };
}
