import { View } from 'react-native';

import AppText from './AppText';
import RoundIconButton from './RoundIconButton';

/** `children` sit at the trailing edge, and wrap below the title when there is no room. */
export default function ScreenHeader({ title, caption, onBack, children }) {
  return (
    <View className="min-h-[76px] flex-row items-center gap-3 px-5 py-3">
      {onBack && <RoundIconButton icon="arrow-back" label="Back" onPress={onBack} />}
      <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <View className="max-w-full">
          {Boolean(caption) && (
            <AppText variant="caption" color="textSecondary">
              {caption}
            </AppText>
          )}
          {Boolean(title) && (
            <AppText role="heading" variant="title" numberOfLines={2}>
              {title}
            </AppText>
          )}
        </View>
        {children}
      </View>
    </View>
  );
}
