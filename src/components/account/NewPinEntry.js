import { useState } from 'react';

import { useServices } from '../../context/ServicesContext';
import PinEntry from './PinEntry';

/** Asks for a new PIN twice, stores it when both entries match, and then calls `onSaved`. */
export default function NewPinEntry({ title, hint, header, onSaved }) {
  const { session, device } = useServices();
  const [firstPin, setFirstPin] = useState(null);
  const [hasMismatch, setHasMismatch] = useState(false);
  const isConfirming = firstPin !== null;

  function choosePin(pin) {
    setFirstPin(pin);
    setHasMismatch(false);
  }

  async function confirmPin(pin) {
    if (pin !== firstPin) {
      device.haptics.error();
      setFirstPin(null);
      setHasMismatch(true);
      return;
    }
    await session.setPin(pin);
    device.haptics.success();
    onSaved();
  }

  return (
    <PinEntry
      title={isConfirming ? 'Confirm your PIN' : title}
      hint={isConfirming ? 'Enter the same 4 digits once more.' : hint}
      error={hasMismatch ? 'The PINs didn’t match. Start again.' : undefined}
      header={header}
      onSubmit={isConfirming ? confirmPin : choosePin}
    />
  );
}
