import { colors } from '../styles/tokens';

const createColorRule = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const createHiddenRule = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** The app's dark theme in Google Maps' JSON style format. Later rules override earlier ones. */
export const googleMapStyle = [
  createColorRule('all', 'geometry', colors.mapGround),
  createColorRule('all', 'labels.text.fill', colors.textSecondary),
  createColorRule('all', 'labels.text.stroke', colors.mapGround),
  createColorRule('poi.park', 'geometry', colors.mapPark),
  createColorRule('water', 'geometry', colors.infoTint),
  createColorRule('road', 'geometry', colors.mapStreet),
  createColorRule('road.arterial', 'geometry', colors.mapAvenue),
  createColorRule('road.highway', 'geometry', colors.mapAvenue),
  createHiddenRule('poi', 'labels'),
  createHiddenRule('transit', 'labels.icon'),
];
