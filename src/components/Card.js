import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';

import { colors } from '../styles/tokens';

const HIGHLIGHT_STYLE = { boxShadow: `0 0 24px ${colors.accent}24` };

export default function Card({ isHighlighted = false, className = 'p-4', children, ...viewProps }) {
  const borderClass = isHighlighted ? 'border-accent/60' : 'border-border';
  return (
    <View
      className={`overflow-hidden rounded-card border bg-surface ${borderClass} ${className}`}
      style={isHighlighted ? HIGHLIGHT_STYLE : undefined}
      {...viewProps}
    >
      <LinearGradient
        colors={[colors.surfaceRaised, colors.surface]}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}
