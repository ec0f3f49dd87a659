import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { toast } from 'react-hot-toast/headless';
import { useNavigate } from 'react-router';

import { useConfig } from '../../context/ConfigContext';
import { useSaveTripEdit } from '../../hooks/useTripEditing';
import { getChangedFields, toFormValues } from '../../utils/tripForm';
import EditConflict from './EditConflict';
import TripForm from './TripForm';

export default function EditTripForm({ trip }) {
  const { timeZone } = useConfig();
  const navigate = useNavigate();
  // The version that the form's values started from; `trip` itself is polled.
  const [baseTrip, setBaseTrip] = useState(trip);
  const baseValues = toFormValues(baseTrip, timeZone);
  const form = useForm({ defaultValues: baseValues });
  const saveEdit = useSaveTripEdit();
  const conflictingTrip = saveEdit.error?.code === 'version_conflict' && saveEdit.error.trip;

  function openTrip() {
    toast.success('Trip saved');
    navigate(`/trips/${trip.id}`, { replace: true, state: { isSaved: true } });
  }

  /** Continues from the other dispatcher's version, with this form's values for `keptFields`. */
  function rebaseForm(keptFields) {
    const values = form.getValues();
    setBaseTrip(conflictingTrip);
    form.reset({ ...toFormValues(conflictingTrip, timeZone), driver: trip.driver });
    keptFields.forEach((name) => form.setValue(name, values[name], { shouldDirty: true }));
    saveEdit.reset();
  }

  const getChanges = (values) => getChangedFields(baseValues, values, timeZone);

  const notice = conflictingTrip ? (
    <EditConflict
      theirChanges={getChanges(toFormValues(conflictingTrip, timeZone))}
      ownChanges={getChanges(saveEdit.variables.values)}
      onUseTheirs={() => rebaseForm([])}
      onKeepOwn={() => rebaseForm(Object.keys(getChanges(form.getValues())))}
    />
  ) : undefined;

  return (
    <TripForm
      form={form}
      tripId={trip.id}
      submitLabel="Save"
      mutation={saveEdit}
      notice={notice}
      onSubmit={(values) => saveEdit.mutate({ baseTrip, values }, { onSuccess: openTrip })}
    />
  );
}
