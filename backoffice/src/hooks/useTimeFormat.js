import { useMemo } from 'react';

import { useConfig } from '../context/ConfigContext';
import { createTimeFormat } from '../utils/timeFormat';

const uses24HourClock = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
  .hour12;

/** Formatters for the operator's time zone, in the browser's 12 or 24-hour style. */
export function useTimeFormat() {
  const { timeZone } = useConfig();
  return useMemo(() => createTimeFormat(timeZone, uses24HourClock), [timeZone]);
}
