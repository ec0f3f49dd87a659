import { useForm } from 'react-hook-form';
import { toast } from 'react-hot-toast/headless';

import apiConstraints from '../../../../src/services/apiConstraints.json';
import { useUpdateDriver } from '../../hooks/useDrivers';
import { getEditedFields } from '../../utils/editedFields';
import { getIntegerRules, getTextRules } from '../../utils/formRules';
import FormDialog from '../common/FormDialog';
import TextField from '../common/TextField';

const limits = apiConstraints.DriverPatch;

export default function EditDriverDialog({ driver, onClose }) {
  const updateDriver = useUpdateDriver();
  const { register, handleSubmit, formState } = useForm({
    defaultValues: { name: driver.name, plate: driver.plate, seats: driver.seats },
  });
  const { errors, isDirty } = formState;

  function submitValues(values) {
    // Only edited fields are sent, so that another dispatcher's edit of the rest is kept.
    const changes = getEditedFields(driver, values);
    const onSuccess = () => {
      toast.success('Driver saved');
      onClose();
    };
    updateDriver.mutate({ id: driver.id, ...changes }, { onSuccess });
  }

  return (
    <FormDialog
      title="Edit driver"
      submitLabel="Save"
      isDirty={isDirty}
      mutation={updateDriver}
      onSubmit={handleSubmit(submitValues)}
      onClose={onClose}
    >
      <TextField
        label="Full name"
        data-autofocus
        error={errors.name?.message}
        {...register('name', getTextRules(limits.name, 'Enter the driver’s name.'))}
      />
      <div className="grid grid-cols-2 gap-3">
        <TextField
          label="Vehicle plate"
          error={errors.plate?.message}
          {...register('plate', getTextRules(limits.plate, 'Enter the plate.'))}
        />
        <TextField
          label="Seats"
          type="number"
          min={limits.seats.minimum}
          max={limits.seats.maximum}
          error={errors.seats?.message}
          {...register('seats', getIntegerRules(limits.seats))}
        />
      </div>
    </FormDialog>
  );
}
