import { startOfToday } from 'date-fns';

import useClockValue from './useClockValue';

const CHECK_INTERVAL_MS = 30_000;

const getToday = () => startOfToday().getTime();

/** Returns the last local midnight in epoch ms, and re-renders the caller only when it changes. */
export default function useToday() {
  return useClockValue(getToday, CHECK_INTERVAL_MS);
}
