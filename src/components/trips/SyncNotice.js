import { View } from 'react-native';

import { isSyncDelayed } from '../../utils/tripSelectors';
import AppText from '../AppText';
import StalledSyncBanner from './StalledSyncBanner';
import TripStatusBadge from './TripStatusBadge';

/** Says that the server does not have the trip's latest state. Renders nothing when it does. */
export default function SyncNotice({ trip }) {
  if (!isSyncDelayed(trip)) return null;
  if (trip.syncState === 'stalled' && trip.status === 'completed') return <StalledSyncBanner />;

  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5 gap-y-1">
      <TripStatusBadge status={trip.syncState} />
      <AppText variant="caption" color="textSecondary">
        Saved on this phone
      </AppText>
    </View>
  );
}
