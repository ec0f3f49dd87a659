import { memo } from 'react';

import { useTimeFormat } from '../../context/TimeFormatContext';

function PickupTimeCell({ scheduledAt, isTodayImplied }) {
  const { formatTime, formatDate, isToday } = useTimeFormat();
  const isPickupToday = isToday(scheduledAt);
  return (
    <td>
      <p className="font-medium">{formatTime(scheduledAt)}</p>
      {!(isPickupToday && isTodayImplied) && (
        <p className="text-caption text-textSecondary">
          {isPickupToday ? 'Today' : formatDate(scheduledAt)}
        </p>
      )}
    </td>
  );
}

export default memo(PickupTimeCell);
