import { useController, useForm } from 'react-hook-form';
import { toast } from 'react-hot-toast/headless';

import apiConstraints from '../../../../src/services/apiConstraints.json';
import { formatCoordinates } from '../../../../src/utils/formatCoordinates';
import { useSavedStops, useSaveStop } from '../../hooks/useStops';
import { createPinnedStop } from '../../utils/coordinates';
import { getTextRules } from '../../utils/formRules';
import Field from '../common/Field';
import FormDialog from '../common/FormDialog';
import TextField from '../common/TextField';
import MapCamera from '../map/MapCamera';
import MapNotice from '../map/MapNotice';
import MapView from '../map/MapView';
import StopMarker from '../map/StopMarker';
import AddressSuggestions from './AddressSuggestions';
import StopSelect from './StopSelect';

const limits = apiConstraints.SavedStopRequest;

/** Edits `stop`, or creates one. `unknownName` is a stop of a CSV file that needs a location. */
export default function StopDialog({ stop, unknownName = '', onClose }) {
  const saveStop = useSaveStop();
  const { data: savedStops = [] } = useSavedStops();
  const { control, register, handleSubmit, getValues, setValue, setError, formState } = useForm({
    defaultValues: {
      label: stop?.label ?? unknownName,
      address: stop?.address ?? '',
      location: stop ?? null,
    },
  });
  const { errors, isDirty, isSubmitted } = formState;
  const {
    ref,
    value: location,
    onChange,
  } = useController({
    control,
    name: 'location',
    rules: { required: 'Choose a location from the list, or click the map.' },
  }).field;

  function setLocation(newLocation) {
    onChange(newLocation);
    if (!newLocation) return;
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    const { address, label } = getValues();
    const isAddressKnown = newLocation.address !== formatCoordinates(newLocation);
    const hasOwnAddress = address && !(location && address === formatCoordinates(location));
    // Moving the marker keeps an address that was typed or found.
    if (isAddressKnown || !hasOwnAddress) setValue('address', newLocation.address, options);
    if (!label && newLocation.label) setValue('label', newLocation.label, options);
  }

  function submitValues({ label, address }) {
    const onSuccess = () => {
      toast.success(`${label} saved`);
      onClose();
    };
    const onError = (error) => {
      if (error.code !== 'duplicate') return;
      setError('label', { message: 'Another stop has this name.' }, { shouldFocus: true });
      saveStop.reset();
    };
    const { lat, lng } = location;
    saveStop.mutate(
      { baseStop: stop, fields: { label, address, lat, lng } },
      { onSuccess, onError },
    );
  }

  return (
    <FormDialog
      isWide
      title={stop ? 'Edit stop' : 'New stop'}
      description={stop ? 'Existing trips keep the old name and location.' : undefined}
      submitLabel="Save stop"
      isDirty={isDirty}
      mutation={saveStop}
      onSubmit={handleSubmit(submitValues)}
      onClose={onClose}
    >
      <div className="grid grid-cols-[5fr_6fr] gap-6">
        <div className="flex min-w-0 flex-col gap-5">
          <TextField
            label="Name"
            hint="CSV files refer to the stop by this name."
            data-autofocus
            error={errors.label?.message}
            {...register('label', getTextRules(limits.label, 'Enter a name.'))}
          />
          <AddressSuggestions text={unknownName} location={location} onChoose={setLocation} />
          <Field label="Location" error={errors.location?.message}>
            {(attributes) => (
              <StopSelect
                {...attributes}
                ref={ref}
                value={location}
                onChange={setLocation}
                getDisplayText={(value) => (value ? formatCoordinates(value) : '')}
              />
            )}
          </Field>
          <TextField
            label="Address"
            hint="The driver sees this below the name."
            error={errors.address?.message}
            {...register('address', getTextRules(limits.address, 'Enter an address.'))}
          />
        </div>
        <MapView
          label="Map of the stop"
          className="min-h-[400px]"
          onPick={(position) => setLocation(createPinnedStop(position))}
        >
          {location && <StopMarker stop={location} kind="saved" />}
          <MapCamera
            points={location ? [location] : savedStops}
            fitKey={location && formatCoordinates(location)}
          />
          <MapNotice>Click the map to {location ? 'move' : 'place'} the stop</MapNotice>
        </MapView>
      </div>
    </FormDialog>
  );
}
