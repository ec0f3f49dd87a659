import useServiceStore from '../../hooks/useServiceStore';
import InlineNotice from './InlineNotice';

/** Says why a list may be out of date. Renders nothing while it is current. */
export default function SavedDataNotice({ hasFailed, isRetrying, onRetry }) {
  const hasNetwork = useServiceStore('connection', (state) => state.hasNetwork);
  if (!hasNetwork) {
    return <InlineNotice icon="cloud-offline-outline" message="No network. Showing saved trips." />;
  }
  if (!hasFailed) return null;

  return (
    <InlineNotice
      icon="alert-circle-outline"
      message="Couldn’t refresh. Showing saved trips."
      actionLabel={isRetrying ? 'Retrying…' : 'Retry'}
      onAction={onRetry}
    />
  );
}
