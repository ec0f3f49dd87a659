import { Path } from 'react-native-svg';

import { colors } from '../../src/styles/tokens';
import { getPathData } from './gridProjection';

// The dev router drives along the same streets.
const STREET_SPACING_DEGREES = 0.001;
const STREETS_PER_AVENUE = 5;
const MIN_STREET_SPACING_PX = 16;

/** The indices of the grid lines within `radius` of `center`, with one to spare on each side. */
function getLineIndices(center, radius, spacing) {
  const firstIndex = Math.floor((center - radius) / spacing);
  return Array.from({ length: Math.ceil((2 * radius) / spacing) + 2 }, (_, i) => firstIndex + i);
}

export default function StreetGrid({ viewport, size }) {
  const { center, scale } = viewport;
  const latRadius = Math.hypot(size.width, size.height) / 2 / scale;
  const lngRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);

  let streetSpacing = STREET_SPACING_DEGREES;
  while (streetSpacing * scale < MIN_STREET_SPACING_PX) streetSpacing *= STREETS_PER_AVENUE;
  const avenueSpacing = streetSpacing * STREETS_PER_AVENUE;

  function getBoxData(south, west, north, east) {
    return getPathData(viewport, [
      { lat: south, lng: west },
      { lat: south, lng: east },
      { lat: north, lng: east },
      { lat: north, lng: west },
    ]);
  }

  // A street is a box without width.
  function getStreetData(spacing) {
    const rows = getLineIndices(center.lat, latRadius, spacing).map((row) =>
      getBoxData(row * spacing, center.lng - lngRadius, row * spacing, center.lng + lngRadius),
    );
    const columns = getLineIndices(center.lng, lngRadius, spacing).map((column) =>
      getBoxData(
        center.lat - latRadius,
        column * spacing,
        center.lat + latRadius,
        column * spacing,
      ),
    );
    return [...rows, ...columns].join('');
  }

  const parkData = getLineIndices(center.lat, latRadius, avenueSpacing).flatMap((row) =>
    getLineIndices(center.lng, lngRadius, avenueSpacing)
      .filter((column) => (row + column) % 3 === 0)
      .map((column) => {
        const [south, west] = [row * avenueSpacing, column * avenueSpacing];
        return getBoxData(south, west, south + 2 * streetSpacing, west + 2 * streetSpacing);
      }),
  );

  return (
    <>
      <Path d={getStreetData(streetSpacing)} stroke={colors.mapStreet} strokeWidth={3} />
      <Path d={parkData.join('')} fill={colors.mapPark} />
      <Path d={getStreetData(avenueSpacing)} stroke={colors.mapAvenue} strokeWidth={7} />
    </>
  );
}
