import { useServices } from '../../context/ServicesContext';
import { useSession } from '../../context/SessionContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import useServiceStore from '../../hooks/useServiceStore';
import { getStopName } from '../../utils/tripSelectors';
import ConfirmDialog from '../ConfirmDialog';

const TEXTS_BY_KIND = {
  cancelled: {
    title: 'Dispatch cancelled this trip',
    change: 'was cancelled',
  },
  reassigned: {
    title: 'Dispatch reassigned this trip',
    change: 'was taken off your list',
  },
};

/** Tells the driver, once for each conflict, that the server overruled an action of this phone. */
export default function ConflictDialog() {
  const { trips } = useServices();
  const { isUnlocked } = useSession();
  const conflict = useServiceStore('trips', (state) => state.conflicts[0]);
  const [acknowledge, isBusy] = useAsyncAction(() => trips.acknowledgeConflict(conflict.id));
  if (!conflict || !isUnlocked) return null;

  const { title, change } = TEXTS_BY_KIND[conflict.kind];
  return (
    <ConfirmDialog
      isVisible
      title={title}
      message={`Your trip to ${getStopName(conflict.trip.dropoff)} ${change} before your update arrived. It’s no longer tracked, and any route you drove is saved for dispatch.`}
      confirmLabel="Got it"
      isBusy={isBusy}
      onConfirm={acknowledge}
    />
  );
}
