import apiConstraints from '../../../src/services/apiConstraints.json';
import { formatCoordinates } from '../../../src/utils/formatCoordinates';

const DECIMAL_POINT_PAIR = /^([+-]?\d+\.\d+)°? ?([NS])?[,; ] ?([+-]?\d+\.\d+)°? ?([EW])?$/i;
const DECIMAL_COMMA_PAIR = /^([+-]?\d+,\d+)°? ?([NS])?[,;]? ([+-]?\d+,\d+)°? ?([EW])?$/i;

const isWithin = (value, { minimum, maximum }) => value >= minimum && value <= maximum;

function parseDegrees(number, hemisphere = '') {
  const degrees = Number(number.replace(',', '.'));
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

/** Reads decimal degrees as map applications copy them, latitude first. Returns null otherwise. */
export function parseCoordinates(text) {
  const normalizedText = text.replace(/[()]/g, '').replaceAll('−', '-').replace(/\s+/g, ' ').trim();
  const match = DECIMAL_POINT_PAIR.exec(normalizedText) ?? DECIMAL_COMMA_PAIR.exec(normalizedText);
  if (!match) return null;
  const lat = parseDegrees(match[1], match[2]);
  const lng = parseDegrees(match[3], match[4]);
  const limits = apiConstraints.Stop;
  return isWithin(lat, limits.lat) && isWithin(lng, limits.lng) ? { lat, lng } : null;
}

/** A stop that has only a position. Its coordinates stand in for the address. */
export function createPinnedStop({ lat, lng }) {
  return { lat, lng, address: formatCoordinates({ lat, lng }), label: null };
}
