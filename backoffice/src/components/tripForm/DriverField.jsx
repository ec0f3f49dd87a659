import { useController } from 'react-hook-form';

import { describeVehicle } from '../../utils/driverText';
import Field from '../common/Field';
import DriverSelect from '../drivers/DriverSelect';

export default function DriverField() {
  const { value, onChange } = useController({ name: 'driver' }).field;
  return (
    <Field label="Driver" isOptional hint={value && describeVehicle(value)}>
      {(attributes) => (
        <DriverSelect {...attributes} emptyLabel="Assign later" value={value} onChange={onChange} />
      )}
    </Field>
  );
}
