import { colors } from '../styles/tokens';

const paint = (featureType, elementType, color) => ({
  featureType,
  elementType,
  stylers: [{ color }],
});

const hide = (featureType, elementType) => ({
  featureType,
  elementType,
  stylers: [{ visibility: 'off' }],
});

/** The app's dark theme in Google Maps' JSON style format. Later rules override earlier ones. */
export const googleMapStyle = [
  paint('all', 'geometry', colors.mapGround),
  paint('all', 'labels.text.fill', colors.textSecondary),
  paint('all', 'labels.text.stroke', colors.mapGround),
  paint('poi.park', 'geometry', colors.mapPark),
  paint('water', 'geometry', colors.infoTint),
  paint('road', 'geometry', colors.mapStreet),
  paint('road.arterial', 'geometry', colors.mapAvenue),
  paint('road.highway', 'geometry', colors.mapAvenue),
  hide('poi', 'labels'),
  hide('transit', 'labels.icon'),
];
