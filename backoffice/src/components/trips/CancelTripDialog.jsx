import { useForm } from 'react-hook-form';
import { toast } from 'react-hot-toast/headless';

import apiConstraints from '../../../../src/services/apiConstraints.json';
import { useCancelTrip } from '../../hooks/useTrips';
import { getDriverName } from '../../utils/driverText';
import { getTextRules } from '../../utils/formRules';
import FormDialog from '../common/FormDialog';
import TextField from '../common/TextField';

function describeConsequence({ driver, status }) {
  if (!driver) return 'This can’t be undone.';
  const notice = status === 'in_progress' ? 'is driving it now, and will be told' : 'will be told';
  return `${getDriverName(driver)} ${notice}. This can’t be undone.`;
}

export default function CancelTripDialog({ trip, onClose }) {
  const cancelTrip = useCancelTrip();
  const { register, handleSubmit, formState } = useForm({ defaultValues: { reason: '' } });

  function submitReason({ reason }) {
    const onSuccess = () => {
      toast.success('Trip cancelled');
      onClose();
    };
    cancelTrip.mutate({ id: trip.id, reason: reason || undefined }, { onSuccess });
  }

  return (
    <FormDialog
      title="Cancel this trip?"
      description={describeConsequence(trip)}
      submitLabel="Cancel trip"
      closeLabel="Keep trip"
      isDestructive
      isDirty={formState.isDirty}
      mutation={cancelTrip}
      onSubmit={handleSubmit(submitReason)}
      onClose={onClose}
    >
      <TextField
        label="Reason"
        isOptional
        hint="The driver sees this."
        data-autofocus
        error={formState.errors.reason?.message}
        {...register('reason', getTextRules(apiConstraints.CancelRequest.reason))}
      />
    </FormDialog>
  );
}
