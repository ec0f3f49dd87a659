import { useTimeFormat } from '../../context/TimeFormatContext';
import { getDriverName } from '../../utils/driverText';
import { describeDelivery } from '../../utils/tripText';

export default function DriverCell({ trip, onAssign }) {
  const timeFormat = useTimeFormat();

  if (trip.status === 'unassigned') {
    return (
      <td>
        <button
          type="button"
          className="text-link relative py-1.5"
          onClick={() => onAssign(trip.id)}
        >
          Assign driver
        </button>
      </td>
    );
  }
  if (!trip.driver) return <td className="text-textSecondary">No driver</td>;

  // Once the driver has responded, only a later, undelivered change is worth a line.
  const isDeliveryShown = trip.status === 'assigned' || !trip.isDelivered;
  return (
    <td>
      <p className="truncate">{getDriverName(trip.driver)}</p>
      {isDeliveryShown && (
        <p
          className={`text-balance text-caption ${trip.isDelivered ? 'text-textSecondary' : 'text-accent'}`}
        >
          {describeDelivery(trip, timeFormat)}
        </p>
      )}
    </td>
  );
}
