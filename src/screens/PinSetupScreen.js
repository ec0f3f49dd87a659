import NewPinEntry from '../components/account/NewPinEntry';
import { useServices } from '../context/ServicesContext';
import useAsyncAction from '../hooks/useAsyncAction';

export default function PinSetupScreen() {
  const { readiness } = useServices();
  // The end of sign-in is the first moment at which trip alerts can arrive.
  const [requestNotificationPermission] = useAsyncAction(readiness.requestNotificationPermission);

  return (
    <NewPinEntry
      title="Create a PIN"
      hint="These 4 digits will unlock Amberline."
      onSaved={requestNotificationPermission}
    />
  );
}
