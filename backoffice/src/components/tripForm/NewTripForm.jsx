import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { toast } from 'react-hot-toast/headless';
import { useNavigate } from 'react-router';
import { v4 as createId } from 'uuid';

import { useConfig } from '../../context/ConfigContext';
import { useSaveNewTrip } from '../../hooks/useTripEditing';
import { getEmptyFormValues, toDuplicateFormValues } from '../../utils/tripForm';
import TripForm from './TripForm';

/** Creates a trip, starting from a copy of `sourceTrip` when there is one. */
export default function NewTripForm({ sourceTrip }) {
  const { timeZone } = useConfig();
  const navigate = useNavigate();
  const [defaultValues] = useState(() =>
    sourceTrip
      ? toDuplicateFormValues(sourceTrip, timeZone)
      : getEmptyFormValues(timeZone, Date.now()),
  );
  const form = useForm({ defaultValues });
  const [tripId] = useState(() => createId());
  const saveTrip = useSaveNewTrip(tripId);

  function openTrip(trip) {
    toast.success(trip.driver ? `Trip created for ${trip.driver.name}` : 'Trip created');
    navigate(`/trips/${trip.id}`, { replace: true, state: { isSaved: true } });
  }

  return (
    <TripForm
      form={form}
      tripId={tripId}
      isNew
      submitLabel="Create trip"
      mutation={saveTrip}
      onSubmit={(values) => saveTrip.mutate(values, { onSuccess: openTrip })}
    />
  );
}
