import { useTimeFormat } from '../../context/TimeFormatContext';
import { useNow } from '../../hooks/useNow';

export default function OperatorClock() {
  const now = useNow(1000);
  const { formatTime, formatDate, formatZoneLabel } = useTimeFormat();
  return (
    <div className="px-3 pb-4 text-caption text-textSecondary">
      <p className="text-figure text-text">{formatTime(now)}</p>
      <p>{formatDate(now)}</p>
      <p>{formatZoneLabel(now)}</p>
    </div>
  );
}
