import { Description, Dialog, DialogBackdrop, DialogPanel, DialogTitle } from '@headlessui/react';
import { clsx } from 'clsx';

export default function Modal({ title, description, isWide, onClose, children }) {
  return (
    <Dialog open onClose={onClose} className="fixed inset-0 z-40 flex overflow-y-auto p-6">
      <DialogBackdrop className="fixed inset-0 bg-scrim" />
      <DialogPanel
        className={clsx(
          'relative m-auto w-full rounded-panel border bg-surface p-7',
          isWide ? 'max-w-4xl' : 'max-w-lg',
        )}
      >
        <DialogTitle className="text-figure">{title}</DialogTitle>
        {description && (
          <Description className="mt-1.5 text-textSecondary">{description}</Description>
        )}
        {children}
      </DialogPanel>
    </Dialog>
  );
}
