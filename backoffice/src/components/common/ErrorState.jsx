import { cloudOfflineOutline } from 'ionicons/icons';

import { getErrorMessage } from '../../utils/errorMessage';
import Button from './Button';
import EmptyState from './EmptyState';

export default function ErrorState({ subject, error, onRetry, isCompact }) {
  return (
    <div role="alert" className="flex flex-1">
      <EmptyState
        icon={cloudOfflineOutline}
        tone="danger"
        title={`Couldn’t load ${subject}`}
        message={getErrorMessage(error)}
        action={<Button onClick={() => onRetry()}>Retry</Button>}
        isCompact={isCompact}
      />
    </div>
  );
}
