import { setForeground } from '../../test/drive';
import { startApp } from '../../test/startApp';

const ISSUES = [
  [{ locationPermission: 'undetermined' }, 'undetermined'],
  [{ locationPermission: 'denied' }, 'denied'],
  [{ locationPermission: 'foregroundOnly' }, 'foregroundOnly'],
  [{ locationPermission: 'approximate' }, 'approximate'],
  [{ isGpsEnabled: false }, 'gpsOff'],
  [{ isGpsEnabled: false, locationPermission: 'denied' }, 'gpsOff'],
];

test.each(ISSUES)('%o is the issue %s', async (phoneState, locationIssue) => {
  const app = await startApp({ status: 'signedOut', phoneState });

  expect(app.services.readiness.store.getState().locationIssue).toBe(locationIssue);
});

test('Start checks the permission at the time of the tap', async () => {
  const app = await startApp({ trips: [{ status: 'accepted' }] });
  app.controls.store.setState({ locationPermission: 'foregroundOnly' });

  const start = app.services.trips.start(app.trips[0].id);

  await expect(start).rejects.toMatchObject({ code: 'location_not_ready' });
  expect(app.getTrip(app.trips[0].id).status).toBe('accepted');
});

test('a granted request clears the issue', async () => {
  const app = await startApp({ phoneState: { locationPermission: 'undetermined' } });

  await app.services.readiness.requestLocationPermission();

  expect(app.services.readiness.store.getState().locationIssue).toBeNull();
});

test('a permission changed in Settings is read on return', async () => {
  const app = await startApp({ phoneState: { locationPermission: 'denied' } });
  await setForeground(app, false);
  app.controls.setLocationPermission('always');

  await setForeground(app, true);

  expect(app.services.readiness.store.getState().locationIssue).toBeNull();
});
