import { useParams } from 'react-router';

import Page from '../components/layout/Page';
import EditTripForm from '../components/tripForm/EditTripForm';
import TripBoundary from '../components/trips/TripBoundary';
import TripStatusBadge from '../components/trips/TripStatusBadge';
import { useTrip } from '../hooks/useTrips';

export default function EditTripPage() {
  const { tripId } = useParams();
  const tripQuery = useTrip(tripId);

  return (
    <Page
      title="Edit trip"
      backTo={`/trips/${tripId}`}
      badge={tripQuery.data && <TripStatusBadge status={tripQuery.data.status} />}
    >
      <TripBoundary query={tripQuery}>
        {(trip) => <EditTripForm key={trip.id} trip={trip} />}
      </TripBoundary>
    </Page>
  );
}
