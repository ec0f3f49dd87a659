import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDialogRegistration } from '../context/DialogContext';
import { sizes } from '../styles/tokens';
import AppText from './AppText';
import PillButton from './PillButton';

const CONTAINER_STYLE = { alignSelf: 'center', boxShadow: 'none' };

/**
 * `actions` are buttons, which share a line when they fit and otherwise stack, last on top. The
 * default is a Cancel button.
 */
export default function AppDialog({ isVisible, title, message, actions, onDismiss, children }) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  useDialogRegistration(isVisible);
  // Unmounting skips Paper's fade-out, during which the dialog would show its next props.
  if (!isVisible) return null;

  // On iOS Paper splits its container's style over two views, so the limits go on the content.
  const sizeStyle = {
    width: Math.min(sizes.dialogMaxWidth, width - 2 * sizes.screenMargin),
    maxHeight: height - insets.top - insets.bottom - 2 * sizes.screenMargin,
  };

  return (
    <Portal>
      <Modal
        visible
        dismissable={Boolean(onDismiss)}
        onDismiss={onDismiss}
        overlayAccessibilityLabel="Close dialog"
        contentContainerStyle={CONTAINER_STYLE}
      >
        <View
          role="dialog"
          aria-label={title}
          className="gap-5 rounded-panel border border-border bg-surfaceRaised p-6"
          style={sizeStyle}
        >
          {/* A ScrollView grows by default, which on a phone stretches the dialog to maxHeight. */}
          <ScrollView className="grow-0" contentContainerClassName="gap-2">
            <AppText role="heading" variant="figure">
              {title}
            </AppText>
            {Boolean(message) && <AppText color="textSecondary">{message}</AppText>}
            {children}
          </ScrollView>
          <View className="flex-row flex-wrap-reverse gap-3">
            {actions ?? (
              <PillButton
                label="Cancel"
                variant="secondary"
                isCompact
                className="grow"
                onPress={onDismiss}
              />
            )}
          </View>
        </View>
      </Modal>
    </Portal>
  );
}
