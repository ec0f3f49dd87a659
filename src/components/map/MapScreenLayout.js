import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import useIsWideLayout from '../../hooks/useIsWideLayout';
import { sizes } from '../../styles/tokens';
import RoundIconButton from '../RoundIconButton';

const SIDE_PANEL_WIDTH = 400;

/**
 * A map with a panel below it or, on a wide or landscape screen, beside it. `topBar` floats over
 * the map next to Back. `children` scroll, and `footer` always stays visible. The panel never
 * overlaps the map, which would cover the map provider's attribution.
 */
export default function MapScreenLayout({
  map,
  minMapHeightRatio = 0.3,
  topBar,
  footer,
  scrollRef,
  children,
}) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isSideBySide = useIsWideLayout() || width > height;
  const [scrollHeight, setScrollHeight] = useState(0);
  const [contentHeight, setContentHeight] = useState(0);
  const isScrollable = contentHeight - scrollHeight > 1;

  const topBarStyle = {
    top: insets.top + 14,
    left: insets.left + sizes.screenMargin,
    right: sizes.screenMargin,
    pointerEvents: 'box-none',
  };
  const panelStyle = {
    paddingBottom: Math.max(insets.bottom, 16),
    ...(isSideBySide && {
      width: Math.min(SIDE_PANEL_WIDTH + insets.right, width * 0.55),
      paddingTop: insets.top,
      paddingRight: insets.right,
    }),
  };

  return (
    <View className={`flex-1 bg-mapGround ${isSideBySide ? 'flex-row' : ''}`}>
      <View className="flex-1" style={{ minHeight: insets.top + height * minMapHeightRatio }}>
        {map}
        <View className="absolute flex-row items-start justify-between gap-2.5" style={topBarStyle}>
          <RoundIconButton icon="arrow-back" label="Back" onPress={navigation.goBack} />
          {topBar}
        </View>
      </View>
      <View
        className={`overflow-hidden border-border bg-surface ${isSideBySide ? 'rounded-l-panel border-l' : 'shrink rounded-t-panel border-t'}`}
        style={panelStyle}
      >
        <ScrollView
          ref={scrollRef}
          // On a phone, a growing child would stretch the content-sized panel over the map.
          style={{ flexGrow: isSideBySide ? 1 : 0 }}
          tabIndex={0}
          contentContainerClassName="gap-4 px-5 pb-2 pt-5"
          onLayout={({ nativeEvent }) => setScrollHeight(nativeEvent.layout.height)}
          onContentSizeChange={(_, newHeight) => setContentHeight(newHeight)}
        >
          {children}
        </ScrollView>
        <View
          className={`gap-2 border-t px-5 pt-2.5 ${isScrollable ? 'border-border' : 'border-transparent'}`}
        >
          {footer}
        </View>
      </View>
    </View>
  );
}
