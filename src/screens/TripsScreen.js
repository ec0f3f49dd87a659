import { useMemo } from 'react';
import { View } from 'react-native';

import ConnectionBadge from '../components/ConnectionBadge';
import ScreenFrame from '../components/ScreenFrame';
import ScreenHeader from '../components/ScreenHeader';
import DayList from '../components/trips/DayList';
import InlineNotice from '../components/trips/InlineNotice';
import SavedDataNotice from '../components/trips/SavedDataNotice';
import TripCard from '../components/trips/TripCard';
import TripsPlaceholder from '../components/trips/TripsPlaceholder';
import useServiceStore from '../hooks/useServiceStore';
import useToday from '../hooks/useToday';
import { useActiveTripId, useTripsStatus, useUpcomingTrips } from '../hooks/useTrips';
import { groupByDay } from '../utils/dayGroups';

const renderTrip = ({ item }) => <TripCard trip={item} />;

const CardGap = () => <View className="h-3" />;

export default function TripsScreen({ navigation }) {
  const today = useToday();
  const status = useTripsStatus();
  const trips = useUpcomingTrips();
  const activeTripId = useActiveTripId();
  const newTripId = useServiceStore('trips', (state) => state.newTripId);
  const newTrip = trips.find((trip) => trip.id === newTripId);

  const sections = useMemo(() => {
    const listedTrips = trips.filter((trip) => trip.id !== newTripId);
    return groupByDay(listedTrips, (trip) => trip.scheduledAt, today);
  }, [trips, newTripId, today]);

  const header = (
    <View className="gap-3">
      {status.hasLoaded && (
        <SavedDataNotice
          hasFailed={Boolean(status.error)}
          isRetrying={status.isRefreshing}
          onRetry={status.refresh}
        />
      )}
      {Boolean(activeTripId) && (
        <InlineNotice
          icon="navigate-outline"
          message="You have a trip in progress"
          actionLabel="Open map"
          onAction={() => navigation.navigate('ActiveTrip')}
        />
      )}
      {newTrip && <TripCard key={newTrip.id} trip={newTrip} isNew />}
    </View>
  );

  return (
    <ScreenFrame hasTabBar>
      <ScreenHeader title="Trips">
        <ConnectionBadge />
      </ScreenHeader>
      <DayList
        testID="trip-list"
        sections={sections}
        renderItem={renderTrip}
        ItemSeparatorComponent={CardGap}
        ListHeaderComponent={header}
        ListEmptyComponent={newTrip ? null : <TripsPlaceholder status={status} />}
        isRefreshing={status.isRefreshing}
        onRefresh={status.refresh}
      />
    </ScreenFrame>
  );
}
