import AppDialog from './AppDialog';
import PillButton from './PillButton';

/** Without `onCancel`, the dialog has one button and closes only through it. */
export default function ConfirmDialog({
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  isBusy = false,
  onConfirm,
  onCancel,
  ...dialogProps
}) {
  const actions = (
    <>
      {onCancel && (
        <PillButton
          label={cancelLabel}
          variant="secondary"
          isCompact
          isDisabled={isBusy}
          className="max-w-full grow"
          onPress={onCancel}
        />
      )}
      <PillButton
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isCompact
        isBusy={isBusy}
        className="max-w-full grow"
        onPress={onConfirm}
      />
    </>
  );
  return <AppDialog actions={actions} onDismiss={isBusy ? undefined : onCancel} {...dialogProps} />;
}
