import { clsx } from 'clsx';
import { memo } from 'react';

import { formatRoute } from '../../utils/tripText';
import TripCells from '../trips/TripCells';

function BoardRow({ trip, progressText, isProblem, isSelected, onSelect, onAssign }) {
  return (
    <tr className={clsx('relative', isSelected ? 'selected-row' : 'hover:bg-white/[0.03]')}>
      <TripCells trip={trip} isTodayImplied onAssign={onAssign}>
        <button
          type="button"
          aria-pressed={isSelected}
          className="row-action line-clamp-2 max-w-full text-left"
          onClick={() => onSelect(isSelected ? null : trip.id)}
        >
          {formatRoute(trip)}
        </button>
      </TripCells>
      <td className={isProblem ? 'text-danger' : undefined}>
        <span className="line-clamp-2 text-balance">{progressText}</span>
      </td>
    </tr>
  );
}

export default memo(BoardRow);
