import { useServices } from '../../context/ServicesContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import useServiceStore from '../../hooks/useServiceStore';
import { formatCount } from '../../utils/formatCount';
import ConfirmDialog from '../ConfirmDialog';

export default function DeleteAccountDialog({ onClose }) {
  const { session, trips } = useServices();
  const unsentCount = useServiceStore('trips', (state) => state.unsentCount);
  const [deleteAccount, isDeleting] = useAsyncAction(session.deleteAccount);

  // Closing first keeps a second tap from landing on Delete once the queue has emptied.
  function sendUnsentItems() {
    onClose();
    trips.retryNow();
  }

  if (unsentCount > 0) {
    return (
      <ConfirmDialog
        isVisible
        title="Send your trip data first"
        message={`This phone has ${formatCount(unsentCount, 'unsent item')}. Get a connection, so that dispatch has your trips before your account is deleted.`}
        confirmLabel="Send now"
        onConfirm={sendUnsentItems}
        onCancel={onClose}
      />
    );
  }

  return (
    <ConfirmDialog
      isVisible
      title="Delete your account?"
      message="Your name, number, vehicle, routes and support messages are erased for good, and upcoming trips go back to dispatch. Finished trips are kept without your name."
      confirmLabel="Delete account"
      isDestructive
      isBusy={isDeleting}
      onConfirm={deleteAccount}
      onCancel={onClose}
    />
  );
}
