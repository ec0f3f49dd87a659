import { useEffect, useState } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import { useConfig } from '../../context/ConfigContext';
import { useAssignmentWarnings } from '../../hooks/useAssignmentWarnings';
import { resolveWallTime } from '../../utils/wallTime';
import Button from '../common/Button';
import ErrorBanner from '../common/ErrorBanner';
import AssignmentWarnings from '../trips/AssignmentWarnings';
import BookingFields from './BookingFields';
import DriverField from './DriverField';
import PickupTimeField from './PickupTimeField';
import StopField from './StopField';
import TripFormMap from './TripFormMap';
import UnsavedChangesGuard from './UnsavedChangesGuard';

/**
 * The fields and map of the trip `tripId`. Only a trip that `isNew` has a driver field.
 * `notice` replaces the submit button until it is resolved.
 */
export default function TripForm({ form, tripId, isNew, submitLabel, mutation, notice, onSubmit }) {
  const { timeZone } = useConfig();
  const { control, handleSubmit, setFocus, setValue, formState } = form;
  const [pickup, dropoff, driver, scheduledAt, passengerCount] = useWatch({
    control,
    name: ['pickup', 'dropoff', 'driver', 'scheduledAt', 'passengerCount'],
  });
  const { warnings, hasUnseenWarnings } = useAssignmentWarnings({
    tripId,
    driver,
    passengerCount,
    scheduledAt: resolveWallTime(scheduledAt, timeZone).instant,
  });

  // A click on the map sets the chosen stop, or else the first empty one.
  const [chosenStopName, setChosenStopName] = useState(null);
  const [emptyStopName] = Object.entries({ pickup, dropoff }).find(([, stop]) => !stop) ?? [];
  const pickedStopName = chosenStopName ?? emptyStopName;

  useEffect(() => setFocus('pickup'), [setFocus]);

  function setStop(name, stop) {
    setValue(name, stop, { shouldDirty: true, shouldValidate: formState.isSubmitted });
    setChosenStopName(null);
  }

  function swapStops() {
    setStop('pickup', dropoff);
    setStop('dropoff', pickup);
  }

  async function submitValues(values) {
    if (!notice && !(await hasUnseenWarnings())) onSubmit(values);
  }

  const getStopFieldProps = (name) => ({
    name,
    isPicking: chosenStopName === name,
    onTogglePicking: () => setChosenStopName(chosenStopName === name ? null : name),
  });

  return (
    <FormProvider {...form}>
      <div className="flex min-h-0 flex-1 gap-4">
        <form
          noValidate
          onSubmit={handleSubmit(submitValues)}
          className="flex w-[440px] shrink-0 flex-col rounded-card border bg-surface xl:w-[500px]"
        >
          <div className="flex min-h-0 flex-1 flex-col gap-4 overflow-y-auto p-5">
            <StopField label="Pickup" {...getStopFieldProps('pickup')} />
            <StopField label="Drop-off" {...getStopFieldProps('dropoff')} />
            <PickupTimeField />
            {isNew && <DriverField />}
            <BookingFields />
          </div>
          <div className="flex max-h-[60%] shrink-0 flex-col gap-3 overflow-y-auto border-t px-5 py-4">
            {notice ?? (
              <>
                <AssignmentWarnings warnings={warnings} />
                <ErrorBanner error={mutation.error} />
                <Button
                  type="submit"
                  variant="primary"
                  isBusy={formState.isSubmitting || mutation.isPending}
                >
                  {warnings.length > 0 ? `${submitLabel} anyway` : submitLabel}
                </Button>
              </>
            )}
          </div>
        </form>
        <TripFormMap
          pickup={pickup}
          dropoff={dropoff}
          pickedStopName={pickedStopName}
          onPick={(stop) => setStop(pickedStopName, stop)}
          onSwap={swapStops}
        />
      </div>
      <UnsavedChangesGuard isDirty={formState.isDirty} />
    </FormProvider>
  );
}
