import { STREET_LEVEL_SPAN_DEGREES } from '../../src/components/map/mapViewContract';

// A viewport is `{ center, scale }`: the coordinate in the middle, and pixels per degree of latitude.

/** The map is turned clockwise by this angle, as few cities are aligned with north. */
export const ROTATION_DEGREES = -12;

const STREET_LEVEL_SCALE = 500 / STREET_LEVEL_SPAN_DEGREES;
const MAX_FIT_SCALE = 2 * STREET_LEVEL_SCALE;

const toRadians = (degrees) => (degrees * Math.PI) / 180;

function rotateVector({ x, y }, degrees) {
  const [sin, cos] = [Math.sin(toRadians(degrees)), Math.cos(toRadians(degrees))];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The position of `point` in pixels from the middle of the map. */
export function projectPoint({ center, scale }, point) {
  const x = (point.lng - center.lng) * Math.cos(toRadians(center.lat)) * scale;
  return rotateVector({ x, y: (center.lat - point.lat) * scale }, ROTATION_DEGREES);
}

/** Moves the middle of the map by `offset` pixels. */
export function moveViewport({ center, scale }, offset) {
  const { x, y } = rotateVector(offset, -ROTATION_DEGREES);
  const lng = center.lng + x / scale / Math.cos(toRadians(center.lat));
  return { center: { lat: center.lat - y / scale, lng }, scale };
}

function fitViewport(points, { width, height }, { top, right, bottom, left }) {
  const center = points[0];
  const projectedPoints = points.map((point) => projectPoint({ center, scale: 1 }, point));
  const [xRange, yRange] = ['x', 'y'].map((axis) => {
    const values = projectedPoints.map((point) => point[axis]);
    return { min: Math.min(...values), max: Math.max(...values) };
  });
  const scale = Math.min(
    MAX_FIT_SCALE,
    Math.max(width - left - right, 1) / (xRange.max - xRange.min),
    Math.max(height - top - bottom, 1) / (yRange.max - yRange.min),
  );
  return moveViewport(
    { center, scale },
    {
      x: ((xRange.min + xRange.max) * scale + right - left) / 2,
      y: ((yRange.min + yRange.max) * scale + bottom - top) / 2,
    },
  );
}

export function getCameraViewport(camera, size, fitPadding) {
  if (camera.mode === 'fit') return fitViewport(camera.points, size, fitPadding);
  return { center: camera.point, scale: STREET_LEVEL_SCALE };
}

/** SVG path data through `points`. */
export function getPathData(viewport, points) {
  return points
    .map((point) => projectPoint(viewport, point))
    .map(({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${x.toFixed(1)} ${y.toFixed(1)}`)
    .join('');
}
