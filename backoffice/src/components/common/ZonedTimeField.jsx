import { useId } from 'react';

import { useTimeFormat } from '../../context/TimeFormatContext';
import { findOccurrences } from '../../utils/wallTime';
import TextField from './TextField';

/**
 * Edits a WallTime in the operator's time zone. When a clock change repeats that time, it asks
 * which occurrence is meant.
 */
export default function ZonedTimeField({
  dateLabel,
  timeLabel,
  value,
  onChange,
  error,
  hint,
  ref,
}) {
  const { timeZone, formatZoneLabel, formatTime } = useTimeFormat();
  const id = useId();
  const occurrences = findOccurrences(value, timeZone);
  const chosenOccurrence =
    occurrences.find(({ offsetMin }) => offsetMin === value.offsetMin) ?? occurrences[0];
  const inputProps = { 'aria-describedby': id, 'aria-invalid': Boolean(error) };

  return (
    <div>
      <div className="grid grid-cols-2 gap-3">
        <TextField
          ref={value.date ? undefined : ref}
          type="date"
          max="9999-12-31"
          label={dateLabel}
          value={value.date}
          onChange={(event) => onChange({ ...value, date: event.target.value, offsetMin: null })}
          {...inputProps}
        />
        <TextField
          ref={value.date ? ref : undefined}
          type="time"
          label={timeLabel}
          value={value.time}
          onChange={(event) => onChange({ ...value, time: event.target.value, offsetMin: null })}
          {...inputProps}
        />
      </div>
      {occurrences.length > 1 && (
        <fieldset className="mt-3 rounded-input bg-accentTint px-4 py-3">
          <legend className="float-left mb-1 w-full">This time occurs twice. Which one?</legend>
          {occurrences.map(({ instant, offsetMin }, index) => (
            <label key={offsetMin} className="flex w-full items-center gap-2 py-1">
              <input
                type="radio"
                name={id}
                checked={value.offsetMin === offsetMin}
                onChange={() => onChange({ ...value, offsetMin })}
              />
              {formatTime(instant)}, {index === 0 ? 'before' : 'after'} the clocks go back
            </label>
          ))}
        </fieldset>
      )}
      <div id={id} className="mt-1.5 text-caption">
        <p className="text-textSecondary">
          Time zone: {formatZoneLabel(chosenOccurrence?.instant)}
        </p>
        {error ? (
          <p role="alert" className="text-danger">
            {error}
          </p>
        ) : (
          hint && <p className="text-accent">{hint}</p>
        )}
      </div>
    </div>
  );
}
