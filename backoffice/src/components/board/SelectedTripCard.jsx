import { close } from 'ionicons/icons';
import { Link } from 'react-router';

import { getDriverName } from '../../utils/driverText';
import { formatAge, formatRoute, isAssignable, isStale } from '../../utils/tripText';
import Button from '../common/Button';
import IconButton from '../common/IconButton';
import PhoneLink from '../common/PhoneLink';

export default function SelectedTripCard({ trip, vehicle, onAssign, onClose }) {
  return (
    <section
      aria-label="Selected trip"
      className="card absolute bottom-7 left-3 flex max-w-[calc(100%-24px)] items-center gap-2 py-2.5 pl-4 pr-2 shadow-xl shadow-black/40"
    >
      <div className="mr-2 min-w-0">
        <p className="truncate font-medium">{formatRoute(trip)}</p>
        <p className="flex flex-wrap items-center gap-x-3 text-caption text-textSecondary">
          <span className="truncate">{trip.driver ? getDriverName(trip.driver) : 'No driver'}</span>
          <PhoneLink phone={trip.driver?.phone} />
          {vehicle && (
            <span className={isStale(vehicle) ? 'text-danger' : undefined}>
              Seen {formatAge(vehicle.ageS)}
            </span>
          )}
        </p>
      </div>
      {isAssignable(trip) && (
        <Button size="small" onClick={() => onAssign(trip.id)}>
          {trip.driver ? 'Reassign' : 'Assign'}
        </Button>
      )}
      <Button as={Link} to={`/trips/${trip.id}`} size="small">
        Open trip
      </Button>
      <IconButton icon={close} label="Clear selection" onClick={onClose} />
    </section>
  );
}
