import { View } from 'react-native';

import useAnnouncement from '../../hooks/useAnnouncement';
import useFormats from '../../hooks/useFormats';
import useToday from '../../hooks/useToday';
import { formatDayTitle } from '../../utils/dayGroups';
import { getEndTime } from '../../utils/tripSelectors';
import AppText from '../AppText';
import Icon from '../Icon';

const OUTCOMES = {
  completed: { title: 'Trip completed', icon: 'checkmark-circle', color: 'success' },
  cancelled: { title: 'Trip cancelled', icon: 'close-circle', color: 'danger' },
};

export default function FinishedTripHeading({ trip }) {
  const { formatTime } = useFormats();
  const today = useToday();
  const { title, icon, color } = OUTCOMES[trip.status];
  const endTime = getEndTime(trip);
  const times = [trip.startedAt, endTime].filter(Boolean).map(formatTime).join(' – ');
  // The summary can replace a trip in progress without a change of screen.
  useAnnouncement(title);

  return (
    <View className="flex-row items-center gap-3">
      <Icon name={icon} size={48} color={color} />
      <View className="flex-1">
        <AppText role="heading" variant="title">
          {title}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {formatDayTitle(endTime, today)}, {times}
        </AppText>
      </View>
    </View>
  );
}
