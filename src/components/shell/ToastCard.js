import { Pressable, View } from 'react-native';

import useAnnouncement from '../../hooks/useAnnouncement';
import { tones } from '../../styles/tones';
import AppText from '../AppText';
import Icon from '../Icon';

const ICONS_BY_TONE = {
  accent: 'notifications',
  success: 'checkmark-circle',
  info: 'information-circle',
  danger: 'alert-circle',
  neutral: 'information-circle',
};

export default function ToastCard({ title, body, tone = 'info', icon, onPress, onDismiss }) {
  useAnnouncement([title, body].filter(Boolean).join('. '));

  const contentClass = 'flex-1 flex-row items-center gap-3 py-3 pl-4';
  const content = (
    <>
      <Icon name={icon ?? ICONS_BY_TONE[tone]} size={24} color={tones[tone].color} />
      <View className="flex-1">
        <AppText className="font-medium">{title}</AppText>
        {Boolean(body) && (
          <AppText variant="caption" color="textSecondary" numberOfLines={4}>
            {body}
          </AppText>
        )}
      </View>
    </>
  );

  function handlePress() {
    onDismiss();
    onPress();
  }

  return (
    <View
      role="alert"
      className="min-h-14 flex-row rounded-card border border-border bg-surfaceControl"
      style={{ boxShadow: '0 8px 24px rgba(0, 0, 0, 0.6)' }}
    >
      {onPress ? (
        <Pressable
          role="button"
          className={`${contentClass} active:opacity-70`}
          onPress={handlePress}
        >
          {content}
        </Pressable>
      ) : (
        <View className={contentClass}>{content}</View>
      )}
      <Pressable
        role="button"
        aria-label="Dismiss"
        className="w-12 items-center justify-center active:opacity-60"
        onPress={onDismiss}
      >
        <Icon name="close" size={20} color="textSecondary" />
      </Pressable>
    </View>
  );
}
