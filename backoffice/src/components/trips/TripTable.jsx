import DataTable from '../common/DataTable';
import { TRIP_COLUMNS } from './tripColumns';
import TripRow from './TripRow';

const COLUMNS = [...TRIP_COLUMNS, { title: 'Driven', className: 'w-24 xl:w-28' }];

export default function TripTable({ trips, footer, onAssign }) {
  return (
    <DataTable label="Trips" columns={COLUMNS} footer={footer}>
      {trips.map((trip) => (
        <TripRow key={trip.id} trip={trip} onAssign={onAssign} />
      ))}
    </DataTable>
  );
}
