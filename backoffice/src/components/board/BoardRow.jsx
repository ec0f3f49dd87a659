import { clsx } from 'clsx';
import { memo } from 'react';

import { formatRoute } from '../../utils/tripText';
import DriverCell from '../trips/DriverCell';
import PickupTimeCell from '../trips/PickupTimeCell';
import TripStatusBadge from '../trips/TripStatusBadge';

function BoardRow({ trip, progressText, isProblem, isSelected, onSelect, onAssign }) {
  return (
    <tr className={clsx('relative', isSelected ? 'selected-row' : 'hover:bg-white/[0.03]')}>
      <PickupTimeCell scheduledAt={trip.scheduledAt} isTodayImplied />
      <td>
        <button
          type="button"
          aria-pressed={isSelected}
          className="row-action line-clamp-2 max-w-full text-left"
          onClick={() => onSelect(isSelected ? null : trip.id)}
        >
          {formatRoute(trip)}
        </button>
      </td>
      <td>{trip.passengerCount}</td>
      <DriverCell trip={trip} onAssign={onAssign} />
      <td>
        <TripStatusBadge status={trip.status} />
      </td>
      <td className={isProblem ? 'text-danger' : undefined}>
        <span className="line-clamp-2 text-balance">{progressText}</span>
      </td>
    </tr>
  );
}

export default memo(BoardRow);
