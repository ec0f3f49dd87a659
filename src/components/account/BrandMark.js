import { View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../../styles/tokens';

/** A route drawn as an A, from the pickup's ring to the drop-off's square. */
export default function BrandMark({ size = 60 }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 60 60">
        <Rect width={60} height={60} rx={16} fill={colors.surfaceRaised} />
        <Path
          d="M18.6 37.5 30 15.5l14 27"
          fill="none"
          stroke={colors.accent}
          strokeWidth={5.5}
          strokeLinejoin="round"
        />
        <Circle
          cx={16}
          cy={42.5}
          r={5.4}
          fill="none"
          stroke={colors.accentLight}
          strokeWidth={3.4}
        />
        <Rect x={38} y={36.5} width={12} height={12} rx={3} fill={colors.accentLight} />
      </Svg>
    </View>
  );
}
