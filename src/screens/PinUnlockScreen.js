import { useState } from 'react';

import PinEntry from '../components/account/PinEntry';
import Badge from '../components/Badge';
import ConfirmDialog from '../components/ConfirmDialog';
import FieldError from '../components/FieldError';
import LinkButton from '../components/LinkButton';
import { useServices } from '../context/ServicesContext';
import useAsyncAction from '../hooks/useAsyncAction';
import usePinCheck from '../hooks/usePinCheck';
import useServiceStore from '../hooks/useServiceStore';
import { useActiveTripId } from '../hooks/useTrips';
import { getErrorMessage } from '../utils/getErrorMessage';

function ForgotPinDialog({ hasActiveTrip, onCancel }) {
  const { session } = useServices();
  const [error, setError] = useState(null);
  const [forgetPin, isBusy] = useAsyncAction(session.forgetPin, setError);
  const tripWarning = hasActiveTrip ? ' Trip tracking stops until you’re signed in again.' : '';

  return (
    <ConfirmDialog
      isVisible
      title="Reset your PIN?"
      message={`You’ll be signed out. Sign in with a texted code to choose a new PIN.${tripWarning}`}
      confirmLabel="Sign out"
      isDestructive
      isBusy={isBusy}
      onConfirm={forgetPin}
      onCancel={onCancel}
    >
      {error && <FieldError message={getErrorMessage(error)} className="mt-1" />}
    </ConfirmDialog>
  );
}

function TrackingBadge() {
  const hasLocationIssue = useServiceStore('readiness', (state) => Boolean(state.locationIssue));
  return hasLocationIssue ? (
    <Badge label="Trip tracking needs attention" tone="danger" icon="warning" />
  ) : (
    <Badge label="Trip tracking is still on" tone="success" icon="navigate" />
  );
}

export default function PinUnlockScreen() {
  const { session } = useServices();
  const hasActiveTrip = Boolean(useActiveTripId());
  const { checkPin, error } = usePinCheck(session.unlock);
  const [isResetting, setIsResetting] = useState(false);

  return (
    <>
      <PinEntry
        title="Enter your PIN"
        error={error}
        badge={hasActiveTrip && <TrackingBadge />}
        footer={<LinkButton label="Forgot PIN?" onPress={() => setIsResetting(true)} />}
        onSubmit={checkPin}
      />
      {isResetting && (
        <ForgotPinDialog hasActiveTrip={hasActiveTrip} onCancel={() => setIsResetting(false)} />
      )}
    </>
  );
}
