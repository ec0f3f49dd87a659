import { cloudOfflineOutline } from 'ionicons/icons';

import { useTimeFormat } from '../../context/TimeFormatContext';
import Badge from '../common/Badge';

/** Says how old the data on screen is while `query` cannot be refreshed. */
export default function StaleBadge({ query }) {
  const { formatTime } = useTimeFormat();
  return (
    <span role="status" className="flex">
      {query.isRefetchError && (
        <Badge
          tone="danger"
          icon={cloudOfflineOutline}
          label={`Not updated since ${formatTime(query.dataUpdatedAt)}`}
        />
      )}
    </span>
  );
}
