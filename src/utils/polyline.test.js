import { decodePolyline } from './polyline';

test('decodes points at precision 5', () => {
  expect(decodePolyline('_p~iF~ps|U_ulLnnqC')).toEqual([
    { lat: 38.5, lng: -120.2 },
    { lat: 40.7, lng: -120.95 },
  ]);
});

test.each([null, ''])('decodes %p as no points', (encodedPolyline) => {
  expect(decodePolyline(encodedPolyline)).toEqual([]);
});
