import { useToaster } from '@backpackapp-io/react-native-toast';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../../styles/tokens';

const MAX_VISIBLE_TOASTS = 3;
const ENTERING_ANIMATION = FadeInUp.duration(180);

/** Replaces the library's own host, whose toasts have no role and no way to close but a swipe. */
export default function ToastHost() {
  const { toasts } = useToaster();
  const { top, left, right } = useSafeAreaInsets();
  const visibleToasts = toasts.filter((toast) => toast.visible).slice(0, MAX_VISIBLE_TOASTS);

  return (
    <View style={[styles.host, { top, left, right }]}>
      {visibleToasts.map((toast) => (
        <Animated.View key={toast.id} entering={ENTERING_ANIMATION} style={styles.toast}>
          {toast.customToast(toast)}
        </Animated.View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  host: {
    position: 'absolute',
    alignItems: 'center',
    paddingHorizontal: 12,
    pointerEvents: 'box-none',
  },
  toast: { width: '100%', maxWidth: sizes.formMaxWidth, marginTop: 8 },
});
