import { useNavigation } from '@react-navigation/native';
import { Pressable, View } from 'react-native';

import useIsWideLayout from '../../hooks/useIsWideLayout';
import useKeepAwake from '../../hooks/useKeepAwake';
import { getStopName } from '../../utils/tripSelectors';
import AppText from '../AppText';
import Divider from '../Divider';
import Icon from '../Icon';
import CurrentAddress from '../map/CurrentAddress';
import LiveTripMap from '../map/LiveTripMap';
import MapScreenLayout from '../map/MapScreenLayout';
import ActiveTripStats from './ActiveTripStats';
import CompleteTripActions from './CompleteTripActions';
import PassengerCount from './PassengerCount';
import PassengerNotes from './PassengerNotes';
import StopList from './StopList';
import SyncNotice from './SyncNotice';
import TrackingWarning from './TrackingWarning';

const ADDRESS_CARD_HEIGHT = 68;

/** Subscribes to neither the clock nor the tracker: only the children that show them do. */
export default function ActiveTrip({ trip }) {
  const navigation = useNavigation();
  const isWideLayout = useIsWideLayout();
  useKeepAwake();

  return (
    <MapScreenLayout
      map={<LiveTripMap trip={trip} coveredHeight={ADDRESS_CARD_HEIGHT} />}
      minMapHeightRatio={0.42}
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
          <AppText variant="figure" numberOfLines={2}>
            {getStopName(trip.dropoff)}
          </AppText>
        </View>
        <PassengerCount count={trip.passengerCount} />
        <Icon name="chevron-forward" size={18} color="textSecondary" />
      </Pressable>
      <ActiveTripStats trip={trip} />
      <SyncNotice trip={trip} />
      {isWideLayout && (
        <>
          <Divider />
          <StopList trip={trip} />
          <PassengerNotes notes={trip.notes} />
        </>
      )}
    </MapScreenLayout>
  );
}
