import { format } from 'date-fns';
import { ScrollView, View } from 'react-native';

import Banner from '../components/Banner';
import ConnectionBadge from '../components/ConnectionBadge';
import LocationIssueBanner from '../components/LocationIssueBanner';
import ScreenFrame from '../components/ScreenFrame';
import ScreenHeader from '../components/ScreenHeader';
import SectionHeading from '../components/SectionHeading';
import ActiveTripCard from '../components/trips/ActiveTripCard';
import ListRefreshControl from '../components/trips/ListRefreshControl';
import SavedDataNotice from '../components/trips/SavedDataNotice';
import TodayCounts from '../components/trips/TodayCounts';
import TripCard from '../components/trips/TripCard';
import TripsPlaceholder from '../components/trips/TripsPlaceholder';
import UnsyncedCompletionsBanner from '../components/trips/UnsyncedCompletionsBanner';
import { useSession } from '../context/SessionContext';
import useToday from '../hooks/useToday';
import {
  useActiveTripId,
  useCachedTrip,
  useTripsStatus,
  useUpcomingTrips,
} from '../hooks/useTrips';

function Section({ title, children }) {
  return (
    <View>
      <SectionHeading title={title} className="mb-3 mt-2" />
      {children}
    </View>
  );
}

export default function DashboardScreen() {
  const { driver } = useSession();
  const today = useToday();
  const status = useTripsStatus();
  const activeTrip = useCachedTrip(useActiveTripId());
  const [nextTrip] = useUpcomingTrips();
  const [firstName] = driver.name.trim().split(/\s+/);

  return (
    <ScreenFrame hasTabBar>
      <ScrollView
        tabIndex={0}
        contentContainerClassName="grow"
        refreshControl={
          <ListRefreshControl refreshing={status.isRefreshing} onRefresh={status.refresh} />
        }
      >
        <ScreenHeader title={`Hi, ${firstName}`} caption={format(today, 'EEEE d MMMM')}>
          <ConnectionBadge />
        </ScreenHeader>
        <View className="grow gap-3 px-5 pb-5">
          {driver.status === 'pending' && (
            <Banner
              icon="hourglass-outline"
              title="Awaiting approval"
              body="Dispatch is reviewing your details. Trips arrive once you’re approved."
            />
          )}
          <LocationIssueBanner />
          <UnsyncedCompletionsBanner />
          {status.hasLoaded && (
            <SavedDataNotice
              hasFailed={Boolean(status.error)}
              isRetrying={status.isRefreshing}
              onRetry={status.refresh}
            />
          )}
          {activeTrip && <ActiveTripCard trip={activeTrip} />}
          {status.hasLoaded && (
            <Section title="Today">
              <TodayCounts />
            </Section>
          )}
          {nextTrip && (
            <Section title="Next up">
              <TripCard trip={nextTrip} />
            </Section>
          )}
          {!nextTrip && !activeTrip && <TripsPlaceholder status={status} />}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
