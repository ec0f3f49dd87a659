import vectors from '../../server/internal/location/testdata/distance_vectors.json';
import { getHaversineDistanceM, getPathDistanceM } from './distance';

test('one degree of latitude is 111,195 m', () => {
  expect(getHaversineDistanceM({ lat: 0, lng: 0 }, { lat: 1, lng: 0 })).toBeCloseTo(111195.08, 1);
});

test.each(vectors)('matches the server on $name', ({ points, expectedDistanceM }) => {
  const timedPoints = points.map((point) => ({
    ...point,
    timestamp: Date.parse(point.recordedAt),
  }));

  expect(Math.round(getPathDistanceM(timedPoints))).toBe(expectedDistanceM);
});
