import { useServices } from '../../context/ServicesContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import Banner from '../Banner';

export default function StalledSyncBanner() {
  const { trips } = useServices();
  const [retry, isRetrying] = useAsyncAction(() => trips.retryNow());
  return (
    <Banner
      tone="danger"
      icon="cloud-offline-outline"
      title="Completion not synced"
      body="It’s saved on this phone, but dispatch doesn’t have it yet."
      actionLabel={isRetrying ? 'Retrying…' : 'Retry now'}
      onAction={retry}
    />
  );
}
