import { toast } from '@backpackapp-io/react-native-toast';

import ToastCard from '../components/shell/ToastCard';
import { getErrorMessage } from './getErrorMessage';

const DEFAULT_DURATION_MS = 5000;

/**
 * Shows a toast, which replaces a visible one with the same `id`. `tone` is a key of `tones`, and
 * `icon` an Ionicons name.
 */
export function showToast({
  title,
  body,
  id = `${title}\n${body}`,
  durationMs = DEFAULT_DURATION_MS,
  ...cardProps
}) {
  toast(title, {
    id,
    duration: durationMs,
    customToast: () => (
      <ToastCard title={title} body={body} onDismiss={() => removeToast(id)} {...cardProps} />
    ),
  });
}

export function showErrorToast(error) {
  showToast({ title: getErrorMessage(error), tone: 'danger' });
}

/** Removes the toast with `id`, or every toast when `id` is omitted. */
export function removeToast(id) {
  toast.remove(id);
}
