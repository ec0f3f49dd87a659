import { useCachedTrips } from '../../hooks/useTrips';
import { formatCount } from '../../utils/formatCount';
import { isSyncDelayed } from '../../utils/tripSelectors';
import Banner from '../Banner';
import StalledSyncBanner from './StalledSyncBanner';

export default function UnsyncedCompletionsBanner() {
  const trips = useCachedTrips().filter(
    (trip) => trip.status === 'completed' && isSyncDelayed(trip),
  );
  if (trips.length === 0) return null;
  if (trips.some((trip) => trip.syncState === 'stalled')) return <StalledSyncBanner />;

  return (
    <Banner
      tone="accent"
      icon="cloud-upload-outline"
      title="Waiting to sync"
      body={`${formatCount(trips.length, 'completed trip is', 'completed trips are')} saved on this phone and will be sent automatically.`}
    />
  );
}
