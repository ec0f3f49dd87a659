const METRES_PER_UNIT = { km: 1000, mi: 1609.344 };

/** The number alone, in `unit`: "0", "41.6", "1,486". */
export function formatDistanceValue(distanceM, unit = 'km') {
  const value = Math.round((distanceM / METRES_PER_UNIT[unit]) * 10) / 10;
  return value === 0 || value >= 100 ? Math.round(value).toLocaleString('en-US') : value.toFixed(1);
}

/** "350 m", "13.7 km", "8.5 mi". */
export function formatDistance(distanceM, unit = 'km') {
  const roundedM = Math.round(distanceM / 10) * 10;
  if (unit === 'km' && roundedM > 0 && roundedM < 1000) return `${roundedM} m`;
  return `${formatDistanceValue(distanceM, unit)} ${unit}`;
}
