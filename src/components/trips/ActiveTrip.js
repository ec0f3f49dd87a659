import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';
import useKeepAwake from '../../hooks/useKeepAwake';
import { getStopName } from '../../utils/tripSelectors';
import AppText from '../AppText';
import Icon from '../Icon';
import CurrentAddress from '../map/CurrentAddress';
import LiveTripMap from '../map/LiveTripMap';
import MapScreenLayout from '../map/MapScreenLayout';
import ActiveTripStats from './ActiveTripStats';
import CompleteTripActions from './CompleteTripActions';
import PassengerCount from './PassengerCount';
import SyncNotice from './SyncNotice';
import TrackingWarning from './TrackingWarning';

/** Subscribes to neither the clock nor the tracker: only the children that show them do. */
export default function ActiveTrip({ trip }) {
  const navigation = useNavigation();
  useKeepAwake();

  return (
    <MapScreenLayout
      map={<LiveTripMap trip={trip} />}
      topBar={<CurrentAddress />}
      footer={<CompleteTripActions trip={trip} />}
    >
      <TrackingWarning />
      <Pressable
        role="button"
        accessibilityHint="Opens the stops and passenger notes"
        className="min-h-12 flex-row items-center gap-2 active:opacity-70"
        onPress={() => navigation.navigate('TripDetail', { tripId: trip.id })}
      >
        <View className="flex-1">
          <AppText variant="caption" color="textSecondary">
            Drop-off
          </AppText>
          <AppText variant="figure" numberOfLines={3}>
            {getStopName(trip.dropoff)}
          </AppText>
        </View>
        <PassengerCount count={trip.passengerCount} />
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Pressable>
      <ActiveTripStats trip={trip} />
      <SyncNotice trip={trip} />
    </MapScreenLayout>
  );
}
