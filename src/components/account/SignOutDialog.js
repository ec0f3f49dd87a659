import { useServices } from '../../context/ServicesContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import useServiceStore from '../../hooks/useServiceStore';
import { formatCount } from '../../utils/formatCount';
import ConfirmDialog from '../ConfirmDialog';

export default function SignOutDialog({ onClose }) {
  const { session } = useServices();
  const unsentCount = useServiceStore('trips', (state) => state.unsentCount);
  const [signOut, isBusy] = useAsyncAction(session.signOut);

  return (
    <ConfirmDialog
      isVisible
      title="Sign out?"
      message={
        unsentCount > 0
          ? `This phone has ${formatCount(unsentCount, 'unsent item')}. Dispatch won’t get your latest trip data until you sign in here again.`
          : 'You’ll need a texted code and a new PIN to sign in again.'
      }
      confirmLabel={unsentCount > 0 ? 'Sign out anyway' : 'Sign out'}
      isDestructive
      isBusy={isBusy}
      onConfirm={signOut}
      onCancel={onClose}
    />
  );
}
