import { View } from 'react-native';

import useFormats from '../../hooks/useFormats';
import useNow, { COUNTDOWN_INTERVAL_MS } from '../../hooks/useNow';
import { formatShortDay } from '../../utils/dayGroups';
import { formatRelativeTime } from '../../utils/formatDuration';
import AppText from '../AppText';
import TripStatusBadge from './TripStatusBadge';

export default function PickupHeading({ trip }) {
  const { formatTime } = useFormats();
  const now = useNow(COUNTDOWN_INTERVAL_MS);
  const countdown = trip.status !== 'in_progress' && formatRelativeTime(trip.scheduledAt, now);

  return (
    <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
      <View className="max-w-full">
        <AppText variant="caption" color="textSecondary">
          Pickup {formatShortDay(trip.scheduledAt, now)}
          {countdown && ` · ${countdown}`}
        </AppText>
        <AppText role="heading" variant="display">
          {formatTime(trip.scheduledAt)}
        </AppText>
      </View>
      <TripStatusBadge status={trip.status} />
    </View>
  );
}
