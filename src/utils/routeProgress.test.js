import { getRouteLengthM, getRouteProgress } from './routeProgress';

const METRES_PER_DEGREE = 111_195;

/** A point near the equator, in metres east and north of the origin. */
const createPoint = (eastM, northM, motion) => ({
  lat: northM / METRES_PER_DEGREE,
  lng: eastM / METRES_PER_DEGREE,
  ...motion,
});
const createRoute = (...pairs) => pairs.map(([eastM, northM]) => createPoint(eastM, northM));

const cornerRoute = createRoute([0, 0], [1000, 0], [1000, 1000]);
const outAndBackRoute = createRoute([0, 0], [2000, 0], [0, 0]);
const loopRoute = createRoute([0, 0], [1000, 0], [1000, 1000], [0, 1000], [0, 0]);

const getRemainingM = (...args) => Math.round(getRouteProgress(...args).remainingM);

test('the length is the sum of the segments', () => {
  expect(getRouteLengthM(cornerRoute)).toBeCloseTo(2000, 0);
});

test.each([
  ['no points', []],
  ['one point', createRoute([0, 0])],
  ['one repeated point', createRoute([0, 0], [0, 0])],
])('a route of %s has no progress', (_, route) => {
  expect(getRouteProgress(route, createPoint(0, 0))).toBeNull();
});

test('the whole route remains before the first fix', () => {
  expect(getRemainingM(cornerRoute, null)).toBe(2000);
});

test('the remaining distance follows the route, not the straight line', () => {
  expect(getRemainingM(cornerRoute, createPoint(400, 0), 400)).toBe(1600);
});

test('the fraction is the share of the route that lies behind', () => {
  expect(getRouteProgress(cornerRoute, createPoint(1000, 500), 1500).fraction).toBeCloseTo(0.75);
});

test('a repeated point in the route changes nothing', () => {
  const route = createRoute([0, 0], [500, 0], [500, 0], [1000, 0]);
  expect(getRemainingM(route, createPoint(700, 0), 700)).toBe(300);
});

test('off the route, the way back to it is added', () => {
  expect(getRemainingM(cornerRoute, createPoint(400, -300), 700)).toBe(1900);
});

test('far from the route, the fraction stays at zero', () => {
  expect(getRouteProgress(cornerRoute, createPoint(-5000, 0)).fraction).toBe(0);
});

test('a long detour does not move the match off the nearest segment', () => {
  expect(getRemainingM(cornerRoute, createPoint(400, 0), 50_000)).toBe(1600);
});

describe('on a route that doubles back', () => {
  test('the driven distance selects the outbound pass', () => {
    expect(getRemainingM(outAndBackRoute, createPoint(500, 0), 500)).toBe(3500);
  });

  test('the driven distance selects the return pass', () => {
    expect(getRemainingM(outAndBackRoute, createPoint(500, 0), 3500)).toBe(500);
  });

  test('the heading overrides a driven distance that includes a detour', () => {
    const position = createPoint(500, 0, { heading: 90, speedMps: 10 });
    expect(getRemainingM(outAndBackRoute, position, 3500)).toBe(3500);
  });

  test('the heading of a parked vehicle is ignored', () => {
    const position = createPoint(500, 0, { heading: 90, speedMps: 0 });
    expect(getRemainingM(outAndBackRoute, position, 3500)).toBe(500);
  });

  test('GPS error toward the opposite carriageway does not select it', () => {
    const route = createRoute([0, 0], [2000, 0], [2000, 20], [0, 20]);
    const position = createPoint(500, 18, { heading: 90, speedMps: 10 });
    expect(getRemainingM(route, position, 500)).toBeGreaterThan(3500);
  });
});

test.each([
  [0, 4000],
  [4000, 0],
])('at the depot of a loop, %i m driven leaves %i m', (drivenM, expectedM) => {
  expect(getRemainingM(loopRoute, createPoint(0, 0), drivenM)).toBe(expectedM);
});
