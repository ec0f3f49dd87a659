import { useState } from 'react';

import Button from './Button';
import DiscardDialog from './DiscardDialog';
import ErrorBanner from './ErrorBanner';
import Modal from './Modal';

/** A dialog that submits `mutation`. Closing it while `isDirty` asks for confirmation. */
export default function FormDialog({
  mutation,
  error = mutation.error,
  submitLabel,
  closeLabel = 'Cancel',
  isDestructive,
  isDirty,
  extraAction,
  onSubmit,
  onClose,
  children,
  ...modalProps
}) {
  const [isConfirmingClose, setIsConfirmingClose] = useState(false);

  function requestClose() {
    // Closing during the request would hide its result.
    if (mutation.isPending) return;
    if (isDirty) setIsConfirmingClose(true);
    else onClose();
  }

  function handleSubmit(event) {
    event.preventDefault();
    onSubmit(event);
  }

  return (
    <Modal onClose={requestClose} {...modalProps}>
      <form noValidate onSubmit={handleSubmit} className="mt-6 flex flex-col gap-5">
        {children}
        <ErrorBanner error={error} />
        <div className="flex items-center gap-2.5">
          {extraAction}
          <Button className="ml-auto" onClick={requestClose}>
            {closeLabel}
          </Button>
          <Button
            type="submit"
            variant={isDestructive ? 'danger' : 'primary'}
            isBusy={mutation.isPending}
          >
            {submitLabel}
          </Button>
        </div>
      </form>
      {isConfirmingClose && (
        <DiscardDialog onDiscard={onClose} onKeep={() => setIsConfirmingClose(false)} />
      )}
    </Modal>
  );
}
