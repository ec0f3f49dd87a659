import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { Pressable, View } from 'react-native';

import useFormats from '../../hooks/useFormats';
import { formatDuration } from '../../utils/formatDuration';
import { getEndTime, getStopName, isSyncDelayed } from '../../utils/tripSelectors';
import AppText from '../AppText';
import Divider from '../Divider';
import TripStatusBadge from '../trips/TripStatusBadge';

/** The rows of one day form one card, but are separate items so that the list can virtualize them. */
function HistoryRow({ trip, isFirst, isLast }) {
  const navigation = useNavigation();
  const { formatDistance, formatTime } = useFormats();
  const details = trip.startedAt
    ? [formatTime(trip.startedAt), formatDistance(trip.distanceM), formatDuration(trip.durationS)]
    : [formatTime(getEndTime(trip)), 'Not started'];

  return (
    <Pressable
      role="button"
      accessibilityHint="Opens the trip summary"
      testID="history-row"
      className={`border-x border-border bg-surfaceRaised px-4 active:bg-surfaceControl ${isFirst ? 'rounded-t-card border-t' : ''} ${isLast ? 'rounded-b-card border-b' : ''}`}
      onPress={() => navigation.navigate('FinishedTrip', { tripId: trip.id })}
    >
      {!isFirst && <Divider />}
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-2 py-3.5">
        <View className="grow basis-40">
          <AppText variant="emphasis" numberOfLines={2}>
            {getStopName(trip.dropoff)}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {details.join(' · ')}
          </AppText>
        </View>
        <TripStatusBadge status={isSyncDelayed(trip) ? trip.syncState : trip.status} />
      </View>
    </Pressable>
  );
}

export default memo(HistoryRow);
