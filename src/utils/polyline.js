import polyline from '@mapbox/polyline';

/** Decodes a polyline of precision 5 into `[{ lat, lng }]`. Null or empty input has no points. */
export function decodePolyline(encodedPolyline) {
  return polyline.decode(encodedPolyline ?? '').map(([lat, lng]) => ({ lat, lng }));
}
