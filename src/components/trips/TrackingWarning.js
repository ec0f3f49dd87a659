import { useNavigation } from '@react-navigation/native';

import useNow from '../../hooks/useNow';
import useServiceStore from '../../hooks/useServiceStore';
import { FIX_TIMEOUT_MS } from '../../utils/trackingChecks';
import Banner from '../Banner';
import LocationIssueBanner from '../LocationIssueBanner';

const CHECK_INTERVAL_MS = 5000;

/** Says why no position is being recorded. Renders nothing while tracking works. */
export default function TrackingWarning() {
  const navigation = useNavigation();
  const now = useNow(CHECK_INTERVAL_MS);
  const hasLocationIssue = useServiceStore('readiness', (state) => Boolean(state.locationIssue));
  const isFixOverdue = useServiceStore(
    'tracking',
    ({ lastFixAt, trackingSince }) => now - (lastFixAt ?? trackingSince ?? now) >= FIX_TIMEOUT_MS,
  );

  if (hasLocationIssue) return <LocationIssueBanner />;
  if (!isFixOverdue) return null;
  return (
    <Banner
      tone="accent"
      icon="warning-outline"
      title="No GPS signal"
      body="No position for over a minute."
      actionLabel="Check tracking"
      onAction={() => navigation.navigate('TrackingCheck')}
    />
  );
}
