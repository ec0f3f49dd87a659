import { useWindowDimensions, View } from 'react-native';

import { MAX_FONT_SCALE, typography } from '../../styles/tokens';
import { getStopName } from '../../utils/tripSelectors';
import AppText from '../AppText';
import RoundIconButton from '../RoundIconButton';

function StopRow({ stop, isPickup, maxLineCount, onNavigate }) {
  const { fontScale } = useWindowDimensions();
  const firstLineHeight = typography.emphasis.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  const roleName = isPickup ? 'pickup' : 'drop-off';
  const hasLabel = Boolean(stop.label) && stop.label !== stop.address;
  const description = hasLabel ? `${stop.label}, ${stop.address}` : stop.address;

  return (
    <View className="flex-row gap-3">
      <View className="items-center">
        <View className="justify-center" style={{ height: firstLineHeight }}>
          <View
            className={`h-3 w-3 ${isPickup ? 'rounded-full border-[3px] border-success' : 'rounded-[3px] bg-accent'}`}
          />
        </View>
        {isPickup && <View className="w-0.5 flex-1 rounded-full bg-plannedRoute/50" />}
      </View>
      <View
        accessible
        role="group"
        aria-label={`${isPickup ? 'From' : 'To'} ${description}`}
        className={`flex-1 ${isPickup ? 'pb-3' : ''}`}
      >
        <AppText variant="emphasis" numberOfLines={maxLineCount}>
          {getStopName(stop)}
        </AppText>
        {hasLabel && (
          <AppText variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
            {stop.address}
          </AppText>
        )}
      </View>
      {onNavigate && (
        <RoundIconButton
          icon="navigate-outline"
          label={`Navigate to ${roleName}`}
          color="textSecondary"
          className={`-mt-1 ${isPickup ? 'mb-3' : ''}`}
          onPress={() => onNavigate(stop)}
        />
      )}
    </View>
  );
}

/** Pickup above drop-off. With `onNavigate`, each stop has its own navigate button. */
export default function StopList({ trip, ...rowProps }) {
  return (
    <View>
      <StopRow stop={trip.pickup} isPickup {...rowProps} />
      <StopRow stop={trip.dropoff} isPickup={false} {...rowProps} />
    </View>
  );
}
