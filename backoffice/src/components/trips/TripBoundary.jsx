import { busOutline } from 'ionicons/icons';
import { Link } from 'react-router';

import Button from '../common/Button';
import EmptyState from '../common/EmptyState';
import QueryBoundary from '../common/QueryBoundary';

/** A QueryBoundary for one trip, which also explains a link to a trip that does not exist. */
export default function TripBoundary({ query, children }) {
  if (isTripMissing(query.error)) {
    return (
      <EmptyState
        icon={busOutline}
        title="Trip not found"
        message="Check the link, or search for the trip."
        action={
          <Button as={Link} to="/trips">
            Go to Trips
          </Button>
        }
      />
    );
  }
  return (
    <QueryBoundary query={query} subject="this trip">
      {children}
    </QueryBoundary>
  );
}

// A malformed id is an invalid request.
const isTripMissing = (error) => ['not_found', 'invalid_request'].includes(error?.code);
