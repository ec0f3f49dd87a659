export const colors = {
  background: '#0B0B10',
  surface: '#14141B',
  surfaceRaised: '#1D1D27',
  surfaceControl: '#272734',
  border: 'rgba(255, 255, 255, 0.09)',
  text: '#F3F1EA',
  textSecondary: '#A6A4AF',
  accent: '#D4AF4F',
  accentLight: '#EFCF76',
  onAccent: '#15120A',
  success: '#3DD389',
  info: '#6AAAF0',
  danger: '#F27474',
  // Opaque tints, so that a badge or banner has the same contrast on any surface.
  accentTint: '#2F2A1F',
  successTint: '#183029',
  infoTint: '#1A2534',
  dangerTint: '#301D22',
  scrim: 'rgba(0, 0, 0, 0.7)',
  plannedRoute: '#6E6C7A',
  mapGround: '#101017',
  mapStreet: '#1F1F29',
  mapAvenue: '#2B2B38',
  mapPark: '#15221C',
};

export const typography = {
  display: { fontSize: 34, lineHeight: 40, fontWeight: '800', letterSpacing: -0.8 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.5 },
  figure: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.3 },
  emphasis: { fontSize: 17, lineHeight: 22, fontWeight: '500', letterSpacing: 0 },
  body: { fontSize: 15, lineHeight: 21, fontWeight: '400', letterSpacing: 0 },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: '400', letterSpacing: 0 },
  overline: { fontSize: 12, lineHeight: 16, fontWeight: '700', letterSpacing: 1.2 },
};

export const MAX_FONT_SCALE = 2;

export const radii = { input: 16, card: 20, panel: 28 };

export const sizes = {
  screenMargin: 20,
  touchTarget: 48,
  buttonHeight: 56,
  tabBarHeight: 62,
  dialogMaxWidth: 400,
  formMaxWidth: 480,
  contentMaxWidth: 680,
  wideLayoutMinWidth: 720,
};
