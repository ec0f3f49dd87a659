import { memo } from 'react';
import { Link } from 'react-router';

import { formatDistance } from '../../../../src/utils/formatDistance';
import { formatDuration } from '../../../../src/utils/formatDuration';
import { hasEnded } from '../../../../src/utils/tripSelectors';
import { formatRoute } from '../../utils/tripText';
import DriverCell from './DriverCell';
import PickupTimeCell from './PickupTimeCell';
import TripStatusBadge from './TripStatusBadge';

function TripRow({ trip, onAssign }) {
  return (
    <tr className="relative hover:bg-white/[0.03]">
      <PickupTimeCell scheduledAt={trip.scheduledAt} />
      <td>
        <Link to={`/trips/${trip.id}`} className="row-action line-clamp-2">
          {formatRoute(trip)}
        </Link>
        <p className="truncate text-caption text-textSecondary">{trip.reference}</p>
      </td>
      <td>{trip.passengerCount}</td>
      <DriverCell trip={trip} onAssign={onAssign} />
      <td>
        <TripStatusBadge status={trip.status} />
      </td>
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
