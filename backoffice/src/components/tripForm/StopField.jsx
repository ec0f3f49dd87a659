import { clsx } from 'clsx';
import { pinOutline } from 'ionicons/icons';
import { useController } from 'react-hook-form';

import apiConstraints from '../../../../src/services/apiConstraints.json';
import { formatCoordinates } from '../../../../src/utils/formatCoordinates';
import { getTextError } from '../../utils/formRules';
import Field from '../common/Field';
import IconButton from '../common/IconButton';
import TextField from '../common/TextField';
import StopSelect from '../stops/StopSelect';

function validateStop(stop) {
  if (!stop) return 'Choose a stop from the list, or click the map.';
  return getTextError(stop.address, apiConstraints.Stop.address, 'Enter an address.') ?? true;
}

const getDisplayText = (stop) => (stop ? stop.label || formatCoordinates(stop) : '');

export default function StopField({ name, label, isPicking, onTogglePicking }) {
  const {
    field: { ref, value: stop, onChange },
    fieldState,
  } = useController({ name, rules: { validate: validateStop } });
  const error = fieldState.error?.message;
  // A stop without a name is known to the driver only by its address, so that is editable.
  const hasAddressField = stop && !stop.label;

  return (
    <div>
      <Field
        label={label}
        hint={stop?.label ? stop.address : undefined}
        error={hasAddressField ? undefined : error}
      >
        {(attributes) => (
          <div className="flex gap-2">
            <StopSelect
              {...attributes}
              ref={ref}
              includesSavedStops
              value={stop}
              onChange={onChange}
              getDisplayText={getDisplayText}
            />
            <IconButton
              icon={pinOutline}
              label={`Set ${label.toLowerCase()} on the map`}
              aria-pressed={isPicking}
              // Picking needs a pointer; the keyboard has the list and coordinates.
              tabIndex={-1}
              className={clsx(
                'size-11',
                isPicking ? 'bg-accent text-onAccent' : 'bg-surfaceControl',
              )}
              onClick={onTogglePicking}
            />
          </div>
        )}
      </Field>
      {hasAddressField && (
        <TextField
          label={`${label} address`}
          className="mt-3 border-l-2 pl-3"
          value={stop.address}
          onChange={(event) => onChange({ ...stop, address: event.target.value })}
          error={error}
        />
      )}
    </div>
  );
}
