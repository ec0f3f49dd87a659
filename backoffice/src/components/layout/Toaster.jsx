import { alertCircle, checkmarkCircle } from 'ionicons/icons';
import { useToaster } from 'react-hot-toast/headless';

import Icon from '../common/Icon';

const TOAST_OPTIONS = { success: { duration: 4000 }, error: { duration: 8000 } };

export default function Toaster() {
  const { toasts } = useToaster(TOAST_OPTIONS);
  return (
    <div
      role="status"
      className="pointer-events-none fixed inset-x-0 bottom-8 z-50 flex flex-col items-center gap-2"
    >
      {toasts
        .filter(({ visible }) => visible)
        .map(({ id, type, message }) => (
          <p
            key={id}
            className="flex max-w-xl items-center gap-2.5 rounded-card border bg-surfaceControl px-5 py-3 font-medium shadow-2xl shadow-black"
          >
            {type === 'error' ? (
              <Icon icon={alertCircle} className="size-5 text-danger" />
            ) : (
              <Icon icon={checkmarkCircle} className="size-5 text-success" />
            )}
            <span className="min-w-0">{message}</span>
          </p>
        ))}
    </div>
  );
}
