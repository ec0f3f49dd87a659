import { LinearGradient } from 'expo-linear-gradient';
import { useEffect, useRef, useState } from 'react';
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useIsKeyboardVisible from '../hooks/useIsKeyboardVisible';
import { colors, sizes } from '../styles/tokens';
import ScreenFrame from './ScreenFrame';

const MIN_HEIGHT_FOR_FOOTER_AND_KEYBOARD = 480;
const FIELD_HINT_HEIGHT = 44;
const FADE_HEIGHT = 16;
const FADE_COLORS = [`${colors.background}00`, colors.background];

/** A scrolling screen whose `footer`, the primary action, stays above the keyboard. */
export default function FormFrame({ header, footer, children }) {
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const isKeyboardVisible = useIsKeyboardVisible();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const [viewportHeight, setViewportHeight] = useState(0);
  // In landscape, a pinned footer and the keyboard would leave no room for the focused field.
  const isFooterPinned = !isKeyboardVisible || height >= MIN_HEIGHT_FOR_FOOTER_AND_KEYBOARD;
  const footerView = <View className="px-5 pb-4 pt-1">{footer}</View>;

  // iOS does not scroll to the focused field when the keyboard shrinks the viewport.
  useEffect(() => {
    if (!isKeyboardVisible) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, fieldHeight) => {
        const offset = Math.min(top, top + fieldHeight + FIELD_HINT_HEIGHT - viewportHeight);
        if (offset > 0) scrollViewRef.current.scrollTo({ y: offset });
      },
    );
  }, [isKeyboardVisible, viewportHeight]);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.frame}
    >
      <ScreenFrame maxWidth={sizes.formMaxWidth}>
        <ScrollView
          ref={scrollViewRef}
          contentContainerClassName="grow"
          keyboardShouldPersistTaps="handled"
          onLayout={(event) => setViewportHeight(event.nativeEvent.layout.height)}
        >
          <View ref={contentRef} collapsable={false} className="grow">
            {header}
            <View className="grow px-5 pb-4">{children}</View>
            {!isFooterPinned && footerView}
          </View>
        </ScrollView>
        {isFooterPinned && (
          <View>
            <LinearGradient colors={FADE_COLORS} style={styles.fade} />
            {footerView}
          </View>
        )}
      </ScreenFrame>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  fade: { height: FADE_HEIGHT, marginTop: -FADE_HEIGHT, pointerEvents: 'none' },
});
