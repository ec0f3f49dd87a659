import { startOfMinute } from 'date-fns';
import { useState } from 'react';
import { toast } from 'react-hot-toast/headless';

import { useTimeFormat } from '../../context/TimeFormatContext';
import { useCompleteTrip } from '../../hooks/useTrips';
import { resolveWallTime, toWallTime } from '../../utils/wallTime';
import FormDialog from '../common/FormDialog';
import ZonedTimeField from '../common/ZonedTimeField';

function resolveEndTime(wallTime, timeZone, startedAt) {
  const { instant, error } = resolveWallTime(wallTime, timeZone);
  if (error) return { error };
  if (new Date(instant) > new Date()) return { error: 'That time is still to come.' };
  if (new Date(instant) < startOfMinute(startedAt)) {
    return { error: 'That is before the trip started.' };
  }
  // The input has no seconds, so the minute of the start stands for the start itself.
  return { instant: new Date(instant) < new Date(startedAt) ? startedAt : instant };
}

export default function CompleteTripDialog({ trip, onClose }) {
  const { timeZone, formatShortDateTime } = useTimeFormat();
  const completeTrip = useCompleteTrip();
  const [initialTime] = useState(() => toWallTime(Date.now(), timeZone));
  const [endTime, setEndTime] = useState(initialTime);
  const [fieldError, setFieldError] = useState();
  const isEdited = endTime !== initialTime;

  function handleSubmit() {
    // An unedited time is left to the server, whose clock is the reference.
    const { instant, error } = isEdited ? resolveEndTime(endTime, timeZone, trip.startedAt) : {};
    setFieldError(error);
    if (error) return;
    const onSuccess = () => {
      toast.success('Trip completed');
      onClose();
    };
    completeTrip.mutate({ id: trip.id, completedAt: instant }, { onSuccess });
  }

  return (
    <FormDialog
      title="Complete this trip?"
      description={`Use this when the driver can’t. The trip started at ${formatShortDateTime(trip.startedAt)}, and its distance is counted up to the end time.`}
      submitLabel="Complete trip"
      isDirty={isEdited}
      mutation={completeTrip}
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <ZonedTimeField
        dateLabel="End date"
        timeLabel="End time"
        value={endTime}
        onChange={setEndTime}
        error={fieldError}
      />
    </FormDialog>
  );
}
