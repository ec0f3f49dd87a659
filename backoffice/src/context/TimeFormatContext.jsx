import { createContext, useContext, useMemo } from 'react';

import { useNow } from '../hooks/useNow';
import { createTimeFormat } from '../utils/timeFormat';
import { toWallTime } from '../utils/wallTime';
import { useConfig } from './ConfigContext';

const uses24HourClock = !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions()
  .hour12;

const TimeFormatContext = createContext(null);

/** Replaces the formatters at midnight, so that memoized rows stop calling yesterday "Today". */
export function TimeFormatProvider({ children }) {
  const { timeZone } = useConfig();
  const today = toWallTime(useNow(), timeZone).date;
  const timeFormat = useMemo(
    () => createTimeFormat({ timeZone, today, uses24HourClock }),
    [timeZone, today],
  );
  return <TimeFormatContext value={timeFormat}>{children}</TimeFormatContext>;
}

/** Formatters for the operator's time zone, in the browser's 12 or 24-hour style. */
export const useTimeFormat = () => useContext(TimeFormatContext);
