import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';

import useFormats from '../../hooks/useFormats';
import { useTripProgress } from '../../hooks/useTripProgress';
import { formatDuration } from '../../utils/formatDuration';
import AppText from '../AppText';
import Card from '../Card';
import PillButton from '../PillButton';
import ElapsedTime from './ElapsedTime';
import PassengerCount from './PassengerCount';
import RouteProgressBar from './RouteProgressBar';
import StopList from './StopList';
import SyncNotice from './SyncNotice';

function ProgressSummary({ trip }) {
  const { formatDistance } = useFormats();
  const { drivenM, progress } = useTripProgress(trip);
  return (
    <View className="gap-2.5">
      {progress && <RouteProgressBar fraction={progress.fraction} />}
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <AppText variant="caption" color="textSecondary">
          <ElapsedTime startedAt={trip.startedAt} format={formatDuration} />
          {` · ${formatDistance(drivenM)}`}
        </AppText>
        {progress && (
          <AppText variant="caption" color="textSecondary">
            {formatDistance(progress.remainingM)} to go
          </AppText>
        )}
      </View>
    </View>
  );
}

export default function ActiveTripCard({ trip }) {
  const navigation = useNavigation();
  return (
    <Card isHighlighted className="gap-3 p-4">
      <View className="flex-row items-center justify-between gap-3">
        <AppText role="heading" aria-level={2} variant="overline" color="accent" className="shrink">
          Trip in progress
        </AppText>
        <PassengerCount count={trip.passengerCount} />
      </View>
      <StopList trip={trip} maxLineCount={2} />
      <ProgressSummary trip={trip} />
      <SyncNotice trip={trip} />
      <PillButton label="Open map" icon="map" onPress={() => navigation.navigate('ActiveTrip')} />
    </Card>
  );
}
