import DriverCell from './DriverCell';
import PickupTimeCell from './PickupTimeCell';
import TripStatusBadge from './TripStatusBadge';

/** The cells of TRIP_COLUMNS. `children` are the content of the Route cell. */
export default function TripCells({ trip, isTodayImplied, onAssign, children }) {
  return (
    <>
      <PickupTimeCell scheduledAt={trip.scheduledAt} isTodayImplied={isTodayImplied} />
      <td>{children}</td>
      <td>{trip.passengerCount}</td>
      <DriverCell trip={trip} onAssign={onAssign} />
      <td>
        <TripStatusBadge status={trip.status} />
      </td>
    </>
  );
}
