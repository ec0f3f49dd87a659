import { View } from 'react-native';

import AppText from './AppText';
import Icon from './Icon';
import PillButton from './PillButton';

export default function EmptyState({
  icon,
  iconColor = 'accent',
  title,
  body,
  actionLabel,
  isBusy,
  onAction,
}) {
  return (
    <View className="grow items-center justify-center py-8">
      <View className="h-20 w-20 items-center justify-center rounded-full border border-border bg-surfaceRaised">
        <Icon name={icon} size={36} color={iconColor} />
      </View>
      <AppText role="heading" aria-level={2} variant="figure" className="mt-4 text-center">
        {title}
      </AppText>
      <AppText color="textSecondary" className="mt-1.5 max-w-[280px] text-center">
        {body}
      </AppText>
      {Boolean(actionLabel) && (
        <PillButton
          label={actionLabel}
          variant="secondary"
          isCompact
          isBusy={isBusy}
          className="mt-5 min-w-36 max-w-full"
          onPress={onAction}
        />
      )}
    </View>
  );
}
