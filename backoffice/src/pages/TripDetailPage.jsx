import { useParams } from 'react-router';

import Page from '../components/layout/Page';
import StaleBadge from '../components/layout/StaleBadge';
import TripActions from '../components/tripDetail/TripActions';
import TripDetail from '../components/tripDetail/TripDetail';
import TripBoundary from '../components/trips/TripBoundary';
import TripStatusBadge from '../components/trips/TripStatusBadge';
import { useTrip } from '../hooks/useTrips';

export default function TripDetailPage() {
  const tripQuery = useTrip(useParams().tripId);
  const trip = tripQuery.data;

  return (
    <Page
      title="Trip"
      backTo="/trips"
      badge={
        <>
          {trip && <TripStatusBadge status={trip.status} />}
          <StaleBadge query={tripQuery} />
        </>
      }
      actions={trip && <TripActions trip={trip} />}
    >
      <TripBoundary query={tripQuery}>
        {() => <TripDetail key={trip.id} trip={trip} />}
      </TripBoundary>
    </Page>
  );
}
