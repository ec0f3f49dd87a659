import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { colors } from '../../styles/tokens';

export const MARKER_SIZES = { pickup: 28, dropoff: 28, vehicle: 56 };

function VehicleShape({ heading }) {
  return (
    <>
      <Circle r={28} fill={colors.accent} opacity={0.2} />
      <Circle r={16.5} fill={colors.accentLight} stroke={colors.background} strokeWidth={3} />
      {heading == null ? (
        <Circle r={5} fill={colors.onAccent} />
      ) : (
        <Path d="M0 -9 L7 8 L0 4 L-7 8 Z" fill={colors.onAccent} transform={`rotate(${heading})`} />
      )}
    </>
  );
}

/** A map marker, centred on its coordinate. `heading` is in degrees clockwise from the top. */
export default function MarkerIcon({ kind, heading }) {
  const size = MARKER_SIZES[kind];
  return (
    <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
      {kind === 'pickup' && (
        <Circle r={9} fill={colors.background} stroke={colors.success} strokeWidth={5} />
      )}
      {kind === 'dropoff' && (
        <Rect
          x={-10}
          y={-10}
          width={20}
          height={20}
          rx={5}
          fill={colors.accentLight}
          stroke={colors.background}
          strokeWidth={3}
        />
      )}
      {kind === 'vehicle' && <VehicleShape heading={heading} />}
    </Svg>
  );
}
