import { ActivityIndicator, View } from 'react-native';

import { colors } from '../../styles/tokens';
import InlineNotice from '../trips/InlineNotice';

export default function NextPageFooter({ hasFailed, onRetry }) {
  return (
    <View className="mt-4 min-h-12 justify-center">
      {hasFailed ? (
        <InlineNotice
          icon="alert-circle-outline"
          message="Couldn’t load older trips."
          onAction={onRetry}
        />
      ) : (
        <ActivityIndicator color={colors.accent} aria-label="Loading older trips" />
      )}
    </View>
  );
}
