import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { sizes } from '../styles/tokens';

/** The background, safe area and centered column of a screen. It adds no margin and no scrolling. */
export default function ScreenFrame({
  hasTabBar = false,
  maxWidth = sizes.contentMaxWidth,
  children,
}) {
  const insets = useSafeAreaInsets();
  return (
    <View
      className="flex-1 bg-background"
      style={{
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
        paddingBottom: hasTabBar ? 0 : insets.bottom,
      }}
    >
      <View className="w-full flex-1 self-center" style={{ maxWidth }}>
        {children}
      </View>
    </View>
  );
}
