import { busOutline } from 'ionicons/icons';
import { Link } from 'react-router';

import { useNow } from '../../hooks/useNow';
import { describeProgress } from '../../utils/tripText';
import DataTable from '../common/DataTable';
import EmptyState from '../common/EmptyState';
import { TRIP_COLUMNS } from '../trips/tripColumns';
import BoardRow from './BoardRow';

const COLUMNS = [
  ...TRIP_COLUMNS,
  { title: 'Progress', className: 'w-36 xl:w-52', isTitleHidden: true },
];

export default function BoardTable({ board, vehicles, selectedTripId, onSelect, onAssign }) {
  const now = useNow();

  if (board.trips.length === 0) {
    return (
      <EmptyState
        isCompact
        icon={busOutline}
        title="No trips today"
        message="Add one with New trip, or import a CSV file."
      />
    );
  }

  const footer = board.tripCount > board.trips.length && (
    <p className="border-t p-3 text-center text-caption text-textSecondary">
      Showing {board.trips.length} of {board.tripCount} trips.{' '}
      <Link to="/trips" className="text-link underline">
        See the rest in Trips
      </Link>
    </p>
  );

  return (
    <DataTable label="Today’s trips" columns={COLUMNS} footer={footer}>
      {board.trips.map((trip) => {
        const progress = describeProgress(trip, vehicles.get(trip.id), now);
        return (
          <BoardRow
            key={trip.id}
            trip={trip}
            progressText={progress.text}
            isProblem={progress.isProblem}
            isSelected={trip.id === selectedTripId}
            onSelect={onSelect}
            onAssign={onAssign}
          />
        );
      })}
    </DataTable>
  );
}
