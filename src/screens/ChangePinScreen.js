import { useState } from 'react';

import NewPinEntry from '../components/account/NewPinEntry';
import PinEntry from '../components/account/PinEntry';
import ScreenHeader from '../components/ScreenHeader';
import { useServices } from '../context/ServicesContext';
import usePinCheck from '../hooks/usePinCheck';
import { showToast } from '../utils/toasts';

export default function ChangePinScreen({ navigation }) {
  const { session } = useServices();
  const { checkPin, error } = usePinCheck(session.verifyPin);
  const [isVerified, setIsVerified] = useState(false);
  const header = <ScreenHeader onBack={navigation.goBack} />;

  function handleSaved() {
    showToast({ title: 'PIN changed', tone: 'success' });
    navigation.goBack();
  }

  return isVerified ? (
    <NewPinEntry
      title="Choose a new PIN"
      hint="Choose 4 digits that others can’t guess."
      header={header}
      onSaved={handleSaved}
    />
  ) : (
    <PinEntry
      title="Change PIN"
      hint="First, enter your current PIN."
      error={error}
      header={header}
      onSubmit={async (pin) => setIsVerified(await checkPin(pin))}
    />
  );
}
