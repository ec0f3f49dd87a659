import { colors, radii, typography } from './tokens.js';

const mapValues = (object, convert) =>
  Object.fromEntries(Object.entries(object).map(([key, value]) => [key, convert(value)]));

/** The tokens as a Tailwind `theme.extend`, for both the app and the back office. */
export const tailwindTheme = {
  colors,
  borderRadius: mapValues(radii, (radius) => `${radius}px`),
  fontSize: mapValues(typography, ({ fontSize, lineHeight, fontWeight, letterSpacing }) => [
    `${fontSize}px`,
    { lineHeight: `${lineHeight}px`, fontWeight, letterSpacing: `${letterSpacing}px` },
  ]),
};
