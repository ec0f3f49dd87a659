import { useParams } from 'react-router';

import Page from '../components/layout/Page';
import NewTripForm from '../components/tripForm/NewTripForm';
import TripBoundary from '../components/trips/TripBoundary';
import { useTrip } from '../hooks/useTrips';

/** With a `tripId` in the route, the form starts from a copy of that trip. */
export default function NewTripPage() {
  const { tripId } = useParams();
  const sourceTrip = useTrip(tripId);

  return (
    <Page title={tripId ? 'Duplicate trip' : 'New trip'} backTo="/trips">
      {tripId ? (
        <TripBoundary query={sourceTrip}>
          {(trip) => <NewTripForm sourceTrip={trip} />}
        </TripBoundary>
      ) : (
        <NewTripForm />
      )}
    </Page>
  );
}
