import { useState } from 'react';

import useAsyncAction from '../../hooks/useAsyncAction';
import useCodeRequest from '../../hooks/useCodeRequest';
import useNow from '../../hooks/useNow';
import { formatElapsedTime } from '../../utils/formatDuration';
import { showErrorToast, showToast } from '../../utils/toasts';
import LinkButton from '../LinkButton';

export default function ResendCodeButton({ phone, initialResendAt, onResent }) {
  const requestCode = useCodeRequest();
  const [resendAt, setResendAt] = useState(initialResendAt);
  const remainingS = Math.floor((resendAt - useNow()) / 1000);

  async function resendCode() {
    setResendAt(await requestCode(phone));
    showToast({ title: 'New code sent', tone: 'success' });
    onResent();
  }

  function handleError(error) {
    if (error.retryAfterS) setResendAt(Date.now() + error.retryAfterS * 1000);
    showErrorToast(error);
  }

  const [resend, isSending] = useAsyncAction(resendCode, handleError);
  const isDisabled = remainingS >= 0 || isSending;

  function getLabel() {
    if (isSending) return 'Sending…';
    return isDisabled ? `Resend code in ${formatElapsedTime(remainingS)}` : 'Resend code';
  }

  return (
    <LinkButton
      label={getLabel()}
      color={isDisabled ? 'textSecondary' : 'accent'}
      className="mt-2 self-center"
      disabled={isDisabled}
      onPress={resend}
    />
  );
}
