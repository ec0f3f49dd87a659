import { busOutline } from 'ionicons/icons';

import { useNow } from '../../hooks/useNow';
import { describeProgress } from '../../utils/tripText';
import DataTable from '../common/DataTable';
import EmptyState from '../common/EmptyState';
import { TRIP_COLUMNS } from '../trips/tripColumns';
import BoardOverflowNotice from './BoardOverflowNotice';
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

  return (
    <>
      <DataTable label="Today’s trips" columns={COLUMNS}>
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
      <BoardOverflowNotice board={board} />
    </>
  );
}
