import { Link } from 'react-router';

import { formatCount } from '../../../../src/utils/formatCount';
import { NOT_STARTED_FILTER } from '../../utils/tripFilters';
import { isAssignable } from '../../utils/tripText';

/** Links to the trips that exceed the board's limit, above all to the upcoming ones. */
export default function BoardOverflowNotice({ board }) {
  const { trips, tripCount, upcomingCount } = board;
  if (trips.length === tripCount) return null;
  const unlistedUpcomingCount = upcomingCount - trips.filter(isAssignable).length;

  return (
    <p className="flex shrink-0 justify-center gap-x-4 border-t p-2 text-caption text-textSecondary">
      Showing {trips.length} of {tripCount} trips
      {unlistedUpcomingCount > 0 && (
        <Link to={`/trips?status=${NOT_STARTED_FILTER}`} className="text-link underline">
          {formatCount(unlistedUpcomingCount, 'more upcoming trip')} in Trips
        </Link>
      )}
      <Link to="/trips" className="text-link underline">
        See all trips
      </Link>
    </p>
  );
}
