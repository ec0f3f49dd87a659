import { View } from 'react-native';

import { colors } from '../styles/tokens';
import { tones } from '../styles/tones';
import AppText from './AppText';
import Icon from './Icon';

/** A status label, led by `icon` or else by a dot. */
export default function Badge({ label, tone = 'neutral', icon, className = '', ...viewProps }) {
  const { color, tint } = tones[tone];
  return (
    <View
      className={`min-h-7 max-w-full flex-row items-center gap-1.5 rounded-input px-2.5 py-1 ${className}`}
      style={{ backgroundColor: colors[tint] }}
      {...viewProps}
    >
      {icon ? (
        <Icon name={icon} size={14} color={color} />
      ) : (
        <View className="h-2 w-2 rounded-full" style={{ backgroundColor: colors[color] }} />
      )}
      <AppText variant="caption" color={color} className="shrink font-medium">
        {label}
      </AppText>
    </View>
  );
}
