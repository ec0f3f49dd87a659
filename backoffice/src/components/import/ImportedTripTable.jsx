import { warningOutline } from 'ionicons/icons';

import { formatCount } from '../../../../src/utils/formatCount';
import { formatRoute } from '../../utils/tripText';
import Icon from '../common/Icon';
import PickupTimeCell from '../trips/PickupTimeCell';
import { TRIP_COLUMNS } from '../trips/tripColumns';
import PreviewTable from './PreviewTable';

const COLUMNS = [
  { title: 'Row', className: 'w-20' },
  ...TRIP_COLUMNS.filter(({ title }) => title !== 'Status'),
];

function renderRow(trip) {
  const { driver } = trip;
  return (
    <tr key={trip.row}>
      <td className="text-textSecondary">{trip.row}</td>
      <PickupTimeCell scheduledAt={trip.scheduledAt} />
      <td>
        <p>{formatRoute(trip)}</p>
        <p className="truncate text-caption text-textSecondary">
          {[trip.reference, trip.notes].filter(Boolean).join(' · ')}
        </p>
      </td>
      <td>{trip.passengerCount}</td>
      <td>
        {driver ? driver.name : <span className="text-textSecondary">Unassigned</span>}
        {driver && trip.passengerCount > driver.seats && (
          <p className="flex items-center gap-1 text-caption text-accent">
            <Icon icon={warningOutline} className="size-3.5" />
            Only {formatCount(driver.seats, 'seat')}
          </p>
        )}
      </td>
    </tr>
  );
}

export default function ImportedTripTable({ trips }) {
  return <PreviewTable title="New trips" columns={COLUMNS} items={trips} renderRow={renderRow} />;
}
