import { View } from 'react-native';
import AppText from '../AppText';
import Icon from '../Icon';
import LinkButton from '../LinkButton';

/** A quiet line about the data around it, with an optional action. */
export default function InlineNotice({ icon, message, actionLabel = 'Retry', onAction }) {
  return (
    <View className="min-h-12 flex-row items-center gap-2.5 rounded-input bg-surfaceRaised px-4">
      <Icon name={icon} size={18} color="textSecondary" />
      <AppText variant="caption" color="textSecondary" className="flex-1 py-2">
        {message}
      </AppText>
      {onAction && <LinkButton label={actionLabel} className="items-end" onPress={onAction} />}
    </View>
  );
}
