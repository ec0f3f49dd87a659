import { Text } from 'react-native';

import { colors, MAX_FONT_SCALE } from '../styles/tokens';

const VARIANT_CLASSES = {
  display: 'text-display',
  title: 'text-title',
  figure: 'text-figure',
  emphasis: 'text-emphasis',
  body: 'text-body',
  caption: 'text-caption',
  overline: 'text-overline uppercase',
};

// Large styles scale less, as the platforms' own do, so that one word still fits on a line.
const MAX_FONT_SCALES_BY_VARIANT = { display: 1.3, title: 1.5, figure: 1.6 };

/** `variant` is a key of the `typography` tokens, and `color` a key of the `colors` tokens. */
export default function AppText({
  variant = 'body',
  color = 'text',
  className = '',
  style,
  ...textProps
}) {
  return (
    <Text
      className={`${VARIANT_CLASSES[variant]} ${className}`}
      style={[{ color: colors[color], fontVariant: ['tabular-nums'] }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALES_BY_VARIANT[variant] ?? MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
