import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';
import { memo } from 'react';
import { Pressable, useWindowDimensions, View } from 'react-native';

import useFormats from '../../hooks/useFormats';
import useNow, { COUNTDOWN_INTERVAL_MS } from '../../hooks/useNow';
import { useAcceptTrip } from '../../hooks/useTripActions';
import { formatShortDay } from '../../utils/dayGroups';
import { formatRelativeTime } from '../../utils/formatDuration';
import AppText from '../AppText';
import Card from '../Card';
import PillButton from '../PillButton';
import PassengerCount from './PassengerCount';
import StopList from './StopList';
import SyncNotice from './SyncNotice';
import TripStatusBadge from './TripStatusBadge';

const PICKUP_TIME_WIDTH = 96;

function PickupCountdown({ time }) {
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  return (
    <AppText variant="caption" color="textSecondary">
      {(isSameDay(time, now) && formatRelativeTime(time, now)) || formatShortDay(time, now)}
    </AppText>
  );
}

function AcceptButton({ tripId }) {
  const [acceptTrip, isAccepting] = useAcceptTrip(tripId);
  return (
    <View className="px-4 pb-4">
      <PillButton label="Accept" isCompact isBusy={isAccepting} onPress={acceptTrip} />
    </View>
  );
}

/** An upcoming trip, which opens Trip detail. A new one is highlighted and can be accepted here. */
function TripCard({ trip, isNew = false }) {
  const navigation = useNavigation();
  const { formatTime } = useFormats();
  const { fontScale } = useWindowDimensions();

  return (
    <Card isHighlighted={isNew} className="" testID="trip-card">
      <Pressable
        role="button"
        accessibilityHint="Opens the trip"
        className="gap-3 p-4 active:opacity-70"
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      >
        <View className="flex-row flex-wrap items-start gap-x-1 gap-y-1.5">
          <View
            className="grow flex-row flex-wrap items-baseline gap-x-2"
            style={{ flexBasis: PICKUP_TIME_WIDTH * fontScale }}
          >
            <AppText variant="figure">{formatTime(trip.scheduledAt)}</AppText>
            <PickupCountdown time={trip.scheduledAt} />
          </View>
          <View className="max-w-full flex-row flex-wrap items-center gap-x-2.5">
            <PassengerCount count={trip.passengerCount} />
            <TripStatusBadge status={isNew ? 'new' : trip.status} />
          </View>
        </View>
        <StopList trip={trip} maxLineCount={3} />
        <SyncNotice trip={trip} />
      </Pressable>
      {isNew && <AcceptButton tripId={trip.id} />}
    </Card>
  );
}

export default memo(TripCard);
