import { useQueryClient } from '@tanstack/react-query';

import EmptyState from '../components/EmptyState';
import FormFrame from '../components/FormFrame';
import PillButton from '../components/PillButton';
import { useActiveTripId } from '../hooks/useTrips';

/** Replaces the app after a render error. The services run outside React, so tracking continues. */
export default function RecoveryScreen({ resetErrorBoundary }) {
  const queryClient = useQueryClient();
  const hasActiveTrip = Boolean(useActiveTripId());
  const tripStatusText = hasActiveTrip
    ? 'Your trip is still being tracked.'
    : 'Your trips are safe.';

  function reload() {
    // A cached response may be what failed to render.
    queryClient.clear();
    resetErrorBoundary();
  }

  return (
    <FormFrame footer={<PillButton label="Reload" onPress={reload} />}>
      <EmptyState
        icon="construct-outline"
        title="Something went wrong"
        body={`${tripStatusText} Reload to carry on.`}
      />
    </FormFrame>
  );
}
