import testLogins from '../../dev/testLogins.json';
import { getRouteLengthM } from '../../src/utils/routeProgress';
import { expect, test } from '../fixtures';
import { TEST_PIN } from '../support/PhonePage';

// The short sample trip follows the street grid for 333.6 m north and 175.8 m east.
const ROUTE_LENGTH_M = 509;

test('a newcomer drives a whole trip from the control panel, and PostgreSQL holds its path and distance', async ({
  desktop,
  server,
  previewUrl,
}) => {
  await desktop.goto(`${previewUrl}/?${new URLSearchParams({ apiUrl: server.url })}`);
  const panel = desktop.getByRole('complementary', { name: 'Control panel' });
  const app = desktop.frameLocator('iframe');
  const tapButton = (name) => app.getByRole('button', { name, exact: true }).click();

  await app.getByRole('textbox', { name: 'Phone number' }).fill(testLogins.driver.phone);
  await tapButton('Send code');
  const smsText = await panel
    .getByRole('region', { name: 'Text messages' })
    .locator('strong')
    .textContent();
  await app.getByRole('textbox', { name: /code/i }).fill(smsText.match(/\d{6}/)[0]);
  await tapButton('Verify');
  for (const digit of TEST_PIN.repeat(2)) await tapButton(digit);

  await expect(app.getByText('No trips assigned')).toBeVisible();
  await panel.getByRole('button', { name: 'Assign short trip' }).click();
  await app.getByTestId('trip-card').click();
  await tapButton('Accept');
  await tapButton('Start trip');
  await tapButton('Agree and continue');

  await panel.getByRole('button', { name: 'Drive the route' }).click();
  await expect(panel).toContainText('You have arrived', { timeout: 90_000 });
  await tapButton('Complete trip');
  await tapButton('Complete');

  const getTrips = () =>
    server.runQuery('SELECT status, distance_m::int AS "distanceM" FROM trips');
  await expect.poll(getTrips).toMatchObject([{ status: 'completed' }]);
  const [{ distanceM }] = await getTrips();
  const points = await server.runQuery('SELECT lat, lng FROM location_points ORDER BY recorded_at');
  expect(points.at(-1)).toEqual({
    lat: expect.closeTo(37.783, 5),
    lng: expect.closeTo(-122.408, 5),
  });
  expect(distanceM).toBe(Math.round(getRouteLengthM(points)));
  // Sampling cuts the corners of the route.
  expect(distanceM).toBeGreaterThan(ROUTE_LENGTH_M * 0.9);
  expect(distanceM).toBeLessThanOrEqual(ROUTE_LENGTH_M + 1);
});
