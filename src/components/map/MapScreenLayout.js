import { useNavigation } from '@react-navigation/native';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useIsWideLayout from '../../hooks/useIsWideLayout';
import { sizes } from '../../styles/tokens';
import RoundIconButton from '../RoundIconButton';

const SIDE_PANEL_WIDTH = 400;
const MIN_MAP_HEIGHT_RATIO = 0.3;

/**
 * A map with a panel below it or, on a wide or landscape screen, beside it. `topBar` floats over
 * the map next to Back. `children` scroll, and `footer` always stays visible. The panel never
 * overlaps the map, which would cover the map provider's attribution.
 */
export default function MapScreenLayout({ map, topBar, footer, scrollRef, children }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const isSideBySide = useIsWideLayout() || width > height;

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
      <View className="flex-1" style={{ minHeight: insets.top + height * MIN_MAP_HEIGHT_RATIO }}>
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
        <ScrollView ref={scrollRef} tabIndex={0} contentContainerClassName="gap-4 px-5 pb-1 pt-5">
          {children}
        </ScrollView>
        <View className="gap-2 px-5 pt-3">{footer}</View>
      </View>
    </View>
  );
}
