import { useController } from 'react-hook-form';

import { useConfig } from '../../context/ConfigContext';
import { useNow } from '../../hooks/useNow';
import { resolveWallTime } from '../../utils/wallTime';
import ZonedTimeField from '../common/ZonedTimeField';

const PAST_TOLERANCE_MS = 60_000;

export default function PickupTimeField() {
  const { timeZone } = useConfig();
  const now = useNow();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({
    name: 'scheduledAt',
    rules: { validate: (wallTime) => resolveWallTime(wallTime, timeZone).error ?? true },
  });
  const isPast = Date.parse(resolveWallTime(value, timeZone).instant) < now - PAST_TOLERANCE_MS;

  return (
    <ZonedTimeField
      ref={ref}
      dateLabel="Date"
      timeLabel="Time"
      value={value}
      onChange={onChange}
      error={fieldState.error?.message}
      hint={isPast && 'This time has already passed.'}
    />
  );
}
