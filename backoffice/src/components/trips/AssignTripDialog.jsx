import { useTrip } from '../../hooks/useTrips';
import Modal from '../common/Modal';
import QueryBoundary from '../common/QueryBoundary';
import AssignDriverForm from './AssignDriverForm';

export default function AssignTripDialog({ tripId, onClose }) {
  const tripQuery = useTrip(tripId);
  if (tripQuery.data) return <AssignDriverForm trip={tripQuery.data} onClose={onClose} />;
  return (
    <Modal title="Assign a driver" onClose={onClose}>
      <QueryBoundary query={tripQuery} subject="this trip" isCompact />
    </Modal>
  );
}
