import { useEffect } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet, View } from 'react-native';

import { DialogProvider } from '../context/DialogContext';
import { useSession } from '../context/SessionContext';
import PinUnlockScreen from '../screens/PinUnlockScreen';

/** Covers `children` while the session is locked. They stay mounted, and so keep their state. */
export default function PinLock({ children }) {
  const isLocked = useSession().status === 'locked';

  useEffect(() => {
    if (isLocked) Keyboard.dismiss();
  }, [isLocked]);

  useEffect(() => {
    if (!isLocked || Platform.OS !== 'android') return undefined;
    // The newest listener runs first, so the covered navigator and its dialogs never get the press.
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      BackHandler.exitApp();
      return true;
    });
    return () => subscription.remove();
  }, [isLocked]);

  return (
    <View className="flex-1">
      <View
        aria-hidden={isLocked}
        inert={isLocked}
        collapsable={false}
        style={[styles.content, isLocked && styles.lockedContent]}
      >
        {children}
      </View>
      {isLocked && (
        <View className="absolute inset-0">
          <DialogProvider>
            <PinUnlockScreen />
          </DialogProvider>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1 },
  lockedContent: { opacity: 0, pointerEvents: 'none' },
});
