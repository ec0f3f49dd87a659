import { View } from 'react-native';

import { colors } from '../styles/tokens';
import { tones } from '../styles/tones';
import AppText from './AppText';
import Icon from './Icon';
import LinkButton from './LinkButton';

export default function Banner({
  tone = 'info',
  icon,
  title,
  body,
  actionLabel,
  onAction,
  className = '',
}) {
  const { color, tint } = tones[tone];
  return (
    <View
      role="alert"
      className={`flex-row gap-3 rounded-card p-4 ${className}`}
      style={{ backgroundColor: colors[tint] }}
    >
      <Icon name={icon} size={24} color={color} />
      <View className="flex-1 gap-0.5">
        <AppText variant="emphasis">{title}</AppText>
        {Boolean(body) && <AppText color="textSecondary">{body}</AppText>}
        {Boolean(actionLabel) && (
          <LinkButton
            label={actionLabel}
            color={color}
            className="-mb-3 -mt-1.5 self-start"
            onPress={onAction}
          />
        )}
      </View>
    </View>
  );
}
