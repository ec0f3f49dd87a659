import { toast } from 'react-hot-toast/headless';

import { getErrorMessage as getCommonErrorMessage } from '../../../src/utils/getErrorMessage';

const MESSAGES_BY_CODE = {
  invalid_credentials: 'That email and password don’t match. Check both and try again.',
  unauthorized: 'Your session expired before this was sent. Try again.',
  cross_origin_request: 'The server refused this address. Open Dispatch from its usual address.',
  not_found: 'It doesn’t exist, or it has been deleted.',
  driver_not_active: 'That driver is no longer active. Choose another.',
  invalid_transition: 'This trip’s status has changed, so that’s no longer possible.',
  version_conflict: 'This trip changed a moment ago. Check it, then try again.',
  invalid_import: 'Nothing was imported, because the file no longer passes the check.',
  body_too_large: 'That file is too large. Split it into files of up to 5 MB and 5,000 rows.',
};

/** The text that a dispatcher sees for an ApiError. */
export function getErrorMessage(error) {
  if (error.code === 'invalid_request') {
    const fieldMessages = Object.values(error.fields ?? {});
    return `The server refused this: ${fieldMessages.join('; ') || error.message}`;
  }
  return MESSAGES_BY_CODE[error.code] ?? getCommonErrorMessage(error);
}

export function showErrorToast(error) {
  toast.error(getErrorMessage(error));
}
