import { memo } from 'react';
import { Link } from 'react-router';

import { formatDistance } from '../../../../src/utils/formatDistance';
import { formatDuration } from '../../../../src/utils/formatDuration';
import { hasEnded } from '../../../../src/utils/tripSelectors';
import { formatRoute } from '../../utils/tripText';
import TripCells from './TripCells';

function TripRow({ trip, onAssign }) {
  return (
    <tr className="relative hover:bg-white/[0.03]">
      <TripCells trip={trip} onAssign={onAssign}>
        <Link to={`/trips/${trip.id}`} className="row-action line-clamp-2">
          {formatRoute(trip)}
        </Link>
        <p className="truncate text-caption text-textSecondary">{trip.reference}</p>
      </TripCells>
      <td>
        {hasEnded(trip) && trip.startedAt && (
          <>
            <p>{formatDistance(trip.distanceM)}</p>
            <p className="text-caption text-textSecondary">{formatDuration(trip.durationS)}</p>
          </>
        )}
      </td>
    </tr>
  );
}

export default memo(TripRow);
