import { useState } from 'react';
import { toast } from 'react-hot-toast/headless';

import { formatCount } from '../../../../src/utils/formatCount';
import { useTimeFormat } from '../../context/TimeFormatContext';
import { useAssignmentWarnings } from '../../hooks/useAssignmentWarnings';
import { useAssignTrip } from '../../hooks/useTrips';
import { getDriverName } from '../../utils/driverText';
import { formatRoute } from '../../utils/tripText';
import Button from '../common/Button';
import Field from '../common/Field';
import FormDialog from '../common/FormDialog';
import DriverSelect from '../drivers/DriverSelect';
import AssignmentWarnings from './AssignmentWarnings';

export default function AssignDriverForm({ trip, onClose }) {
  const { formatShortDateTime } = useTimeFormat();
  const assignTrip = useAssignTrip();
  const [driver, setDriver] = useState(null);
  const [fieldError, setFieldError] = useState();
  // `trip` is polled. Sending its newest version would overwrite an assignment nobody here saw.
  const [seenVersion, setSeenVersion] = useState(trip.version);
  const { warnings, hasUnseenWarnings } = useAssignmentWarnings({
    tripId: trip.id,
    driver,
    scheduledAt: trip.scheduledAt,
    passengerCount: trip.passengerCount,
  });

  function saveDriver(newDriver) {
    assignTrip.mutate(
      { id: trip.id, driverId: newDriver?.id ?? null, version: seenVersion },
      {
        onSuccess: () => {
          toast.success(newDriver ? `Assigned to ${newDriver.name}` : 'Trip unassigned');
          onClose();
        },
        onError: (error) => error.trip && setSeenVersion(error.trip.version),
      },
    );
  }

  async function handleSubmit() {
    if (!driver) setFieldError('Choose a driver.');
    else if (driver.id === trip.driverId) setFieldError('This driver already has the trip.');
    else if (!(await hasUnseenWarnings())) saveDriver(driver);
  }

  function handleDriverChange(newDriver) {
    setDriver(newDriver);
    setFieldError(undefined);
  }

  const summary = [
    formatShortDateTime(trip.scheduledAt),
    formatRoute(trip),
    formatCount(trip.passengerCount, 'passenger'),
  ];

  return (
    <FormDialog
      title={trip.driver ? 'Reassign this trip' : 'Assign a driver'}
      description={summary.join(' · ')}
      submitLabel={warnings.length > 0 ? 'Assign anyway' : 'Assign'}
      mutation={assignTrip}
      extraAction={
        trip.driver && (
          <Button variant="danger" disabled={assignTrip.isPending} onClick={() => saveDriver(null)}>
            Unassign
          </Button>
        )
      }
      onSubmit={handleSubmit}
      onClose={onClose}
    >
      <Field
        label="Driver"
        hint={trip.driver ? `Now assigned to ${getDriverName(trip.driver)}.` : undefined}
        error={fieldError}
      >
        {(attributes) => (
          <DriverSelect {...attributes} autoFocus value={driver} onChange={handleDriverChange} />
        )}
      </Field>
      <AssignmentWarnings warnings={warnings} />
    </FormDialog>
  );
}
