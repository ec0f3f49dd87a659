import { getErrorMessage } from '../utils/getErrorMessage';
import EmptyState from './EmptyState';

/** A failed load. `body` defaults to the driver's text for `error`. */
export default function ErrorState({ title, error, body, isBusy, onRetry }) {
  return (
    <EmptyState
      icon={error?.code === 'network' ? 'cloud-offline-outline' : 'alert-circle-outline'}
      iconColor="danger"
      title={title}
      body={body ?? getErrorMessage(error)}
      actionLabel="Retry"
      isBusy={isBusy}
      onAction={onRetry}
    />
  );
}
