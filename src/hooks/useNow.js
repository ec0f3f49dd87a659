import useClockValue from './useClockValue';

/** Often enough for a text that counts whole minutes. */
export const COUNTDOWN_INTERVAL_MS = 15_000;

const getNow = () => Date.now();

/** Returns the time in epoch ms, and re-renders the caller every `intervalMs`. */
export default function useNow(intervalMs = 1000) {
  return useClockValue(getNow, intervalMs);
}
