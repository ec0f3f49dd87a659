import { useServices } from '../context/ServicesContext';

const RESEND_COOLDOWN_MS = 60_000;

/** Returns a function that has a code sent to `phone`, and resolves to when the next is allowed. */
export default function useCodeRequest() {
  const { session } = useServices();

  return async function requestCode(phone) {
    await session.requestCode(phone);
    return Date.now() + RESEND_COOLDOWN_MS;
  };
}
