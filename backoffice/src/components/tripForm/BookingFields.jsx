import { useFormContext, useFormState } from 'react-hook-form';

import apiConstraints from '../../../../src/services/apiConstraints.json';
import { getIntegerRules, getTextRules } from '../../utils/formRules';
import TextField from '../common/TextField';

const limits = apiConstraints.TripCreateRequest;

export default function BookingFields() {
  const { register } = useFormContext();
  const { errors } = useFormState();
  return (
    <>
      <div className="grid grid-cols-2 gap-3">
        <TextField
          label="Passengers"
          type="number"
          min={limits.passengerCount.minimum}
          max={limits.passengerCount.maximum}
          error={errors.passengerCount?.message}
          {...register('passengerCount', getIntegerRules(limits.passengerCount))}
        />
        <TextField
          label="Reference"
          isOptional
          error={errors.reference?.message}
          {...register('reference', getTextRules(limits.reference))}
        />
      </div>
      <TextField
        as="textarea"
        rows={2}
        label="Notes for the driver"
        isOptional
        error={errors.notes?.message}
        {...register('notes', getTextRules(limits.notes))}
      />
    </>
  );
}
