import { useTimeFormat } from '../../context/TimeFormatContext';
import { useIsOnline } from '../../hooks/useBoard';
import Badge from '../common/Badge';

function getConnectionState({ isOnline, isFailing, updatedAt }) {
  if (!isOnline) return { tone: 'danger', label: 'Offline' };
  if (isFailing) return { tone: 'accent', label: 'Reconnecting' };
  if (!updatedAt) return { tone: 'neutral', label: 'Connecting' };
  return { tone: 'success', label: 'Connected' };
}

/** `updatedAt` is the time of the last successful poll, or 0. */
export default function ConnectionBadge({ isFailing, updatedAt }) {
  const isOnline = useIsOnline();
  const { formatTime } = useTimeFormat();
  const isStale = (isFailing || !isOnline) && updatedAt > 0;
  return (
    <div role="status" className="flex items-center gap-3">
      <Badge {...getConnectionState({ isOnline, isFailing, updatedAt })} />
      {isStale && (
        <span className="text-caption text-textSecondary">Updated {formatTime(updatedAt)}</span>
      )}
    </div>
  );
}
