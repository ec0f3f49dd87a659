import { View } from 'react-native';

import AppText from '../AppText';
import Icon from '../Icon';
import LinkButton from '../LinkButton';

/** A one-line status message. Its action wraps below it when the text is large. */
export default function InlineNotice({ icon, message, actionLabel = 'Retry', onAction }) {
  return (
    <View className="min-h-12 flex-row flex-wrap items-center justify-end gap-x-2.5 rounded-input bg-surfaceRaised px-4">
      <View className="min-h-12 grow basis-36 flex-row items-center gap-2.5">
        <Icon name={icon} size={18} color="textSecondary" />
        <AppText variant="caption" color="textSecondary" className="flex-1 py-1.5">
          {message}
        </AppText>
      </View>
      {onAction && <LinkButton label={actionLabel} className="items-end" onPress={onAction} />}
    </View>
  );
}
