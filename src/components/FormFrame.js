import { KeyboardAvoidingView, ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sizes } from '../styles/tokens';
import ScreenFrame from './ScreenFrame';

const MIN_HEIGHT_FOR_PINNED_FOOTER = 480;

/** A scrolling screen whose `footer`, the primary action, stays above the keyboard. */
export default function FormFrame({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  // In landscape, a pinned footer and the keyboard would leave no room for the focused field.
  const isFooterPinned = useWindowDimensions().height >= MIN_HEIGHT_FOR_PINNED_FOOTER;
  const footerView = <View className="px-5 pb-4 pt-3">{footer}</View>;

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={{ flex: 1 }}
    >
      <ScreenFrame maxWidth={sizes.formMaxWidth}>
        <ScrollView contentContainerClassName="grow" keyboardShouldPersistTaps="handled">
          {header}
          <View className="grow px-5 pb-3">{children}</View>
          {!isFooterPinned && footerView}
        </ScrollView>
        {isFooterPinned && footerView}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}
