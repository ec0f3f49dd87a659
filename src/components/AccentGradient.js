import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { colors } from '../styles/tokens';

/** Fills its parent, which clips it with `overflow-hidden`. */
export default function AccentGradient() {
  return (
    <LinearGradient
      colors={[colors.accent, colors.accentLight]}
      start={{ x: 0, y: 0 }}
      end={{ x: 1, y: 0 }}
      style={StyleSheet.absoluteFill}
    />
  );
}
