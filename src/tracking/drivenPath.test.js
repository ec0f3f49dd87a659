import { buildFix } from '../../test/builders';
import { createDrivenPath, getDrivenPath } from './drivenPath';

function buildPoints(distancesM) {
  return distancesM.map((northM, index) => buildFix({ northM, timestamp: index * 10000 }));
}

function createPath(points) {
  const path = createDrivenPath();
  points.forEach(path.addPoint);
  return path;
}

function toPosition({ lat, lng }) {
  return { lat, lng };
}

test('the path leaves out a jump and a repeated position', () => {
  const points = buildPoints([0, 100, 200, 9000, 200, 300]);

  expect(getDrivenPath(points)).toEqual(buildPoints([0, 100, 200, 300]).map(toPosition));
});

test('the path leaves out a wrong first fix', () => {
  const points = buildPoints([9000, 0, 100]);

  expect(getDrivenPath(points)).toEqual(points.slice(1).map(toPosition));
});

test('the displayed path of a long trip is bounded and keeps both ends', () => {
  const points = buildPoints(Array.from({ length: 20000 }, (_, index) => index * 30));

  const positions = createPath(points).getDisplayPositions();

  expect(positions.length).toBeLessThanOrEqual(1000);
  expect([positions[0], positions.at(-1)]).toEqual([points[0], points.at(-1)].map(toPosition));
});

test("the server's path adds only what precedes the phone's own points", () => {
  const points = buildPoints([0, 100, 200, 300]);
  const path = createPath(points.slice(2));

  path.setServerPath(points.map(toPosition));

  expect(path.getDistanceM()).toBeCloseTo(300, 1);
});
