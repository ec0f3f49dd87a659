import { getCameraViewport, moveViewport, projectPoint } from './gridProjection';

const size = { width: 400, height: 600 };
const padding = { top: 100, right: 20, bottom: 20, left: 60 };
const pickup = { lat: 37.78, lng: -122.41 };
const dropoff = { lat: 37.8, lng: -122.41 };

test('a fitted route spans the height between the paddings', () => {
  const viewport = getCameraViewport({ mode: 'fit', points: [pickup, dropoff] }, size, padding);

  expect(projectPoint(viewport, dropoff).y).toBeCloseTo(padding.top - size.height / 2, 0);
  expect(projectPoint(viewport, pickup).y).toBeCloseTo(size.height / 2 - padding.bottom, 0);
});

test('points that coincide are fitted at a finite scale', () => {
  const { scale } = getCameraViewport({ mode: 'fit', points: [pickup, pickup] }, size, padding);

  expect(Number.isFinite(scale)).toBe(true);
});

test('moving the viewport shifts a point by the opposite offset', () => {
  const viewport = getCameraViewport({ mode: 'follow', point: pickup }, size, padding);

  const { x, y } = projectPoint(moveViewport(viewport, { x: 30, y: -40 }), pickup);

  expect([Math.round(x), Math.round(y)]).toEqual([-30, 40]);
});
