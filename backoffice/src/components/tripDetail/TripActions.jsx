import { useState } from 'react';
import { Link } from 'react-router';

import { hasEnded } from '../../../../src/utils/tripSelectors';
import { isAssignable } from '../../utils/tripText';
import Button from '../common/Button';
import AssignDriverForm from '../trips/AssignDriverForm';
import CancelTripDialog from '../trips/CancelTripDialog';
import CompleteTripDialog from '../trips/CompleteTripDialog';

export default function TripActions({ trip }) {
  const [openDialog, setOpenDialog] = useState(null);
  const dialogProps = { trip, onClose: () => setOpenDialog(null) };

  return (
    <>
      {!hasEnded(trip) && (
        <>
          <Button variant="danger" onClick={() => setOpenDialog('cancel')}>
            Cancel trip
          </Button>
          <Button as={Link} to="edit">
            Edit
          </Button>
        </>
      )}
      <Button as={Link} to="duplicate">
        Duplicate
      </Button>
      {isAssignable(trip) && (
        <Button variant="primary" onClick={() => setOpenDialog('assign')}>
          {trip.driver ? 'Reassign' : 'Assign'}
        </Button>
      )}
      {trip.status === 'in_progress' && (
        <Button variant="primary" onClick={() => setOpenDialog('complete')}>
          Complete
        </Button>
      )}
      {openDialog === 'assign' && <AssignDriverForm {...dialogProps} />}
      {openDialog === 'cancel' && <CancelTripDialog {...dialogProps} />}
      {openDialog === 'complete' && <CompleteTripDialog {...dialogProps} />}
    </>
  );
}
