import { useState } from 'react';

import AttentionPanel from '../components/board/AttentionPanel';
import BoardMap from '../components/board/BoardMap';
import BoardTripPanel from '../components/board/BoardTripPanel';
import ConnectionBadge from '../components/board/ConnectionBadge';
import StatRow from '../components/common/StatRow';
import Page from '../components/layout/Page';
import AssignTripDialog from '../components/trips/AssignTripDialog';
import NewTripButtons from '../components/trips/NewTripButtons';
import { useAttention } from '../hooks/useAttention';
import { useBoard, useVehicles } from '../hooks/useBoard';
import { useTrip } from '../hooks/useTrips';
import { isFailing } from '../utils/queryState';

function getMapNotice({ vehicles, hasLoaded, hasFailed }) {
  if (!hasLoaded) return hasFailed ? 'Couldn’t load the vehicles' : 'Loading vehicles…';
  return vehicles.size === 0 ? 'No vehicles on the road' : 'Select a vehicle to see its route';
}

export default function LiveBoardPage() {
  const board = useBoard();
  const fleet = useVehicles();
  const attention = useAttention();
  const [selectedTripId, setSelectedTripId] = useState(null);
  const [assigningTripId, setAssigningTripId] = useState(null);

  const trips = board.data?.trips ?? [];
  const listedTrip = trips.find(({ id }) => id === selectedTripId);
  // The board lists at most 100 trips, so a selected vehicle's trip may need its own request.
  const { data: unlistedTrip } = useTrip(listedTrip ? null : selectedTripId);

  const stats = [
    { label: 'On the road', value: board.data?.inProgressCount ?? '–' },
    { label: 'Upcoming', value: board.data?.upcomingCount ?? '–' },
    { label: 'Done', value: board.data?.completedCount ?? '–' },
  ];
  const handlers = { onSelect: setSelectedTripId, onAssign: setAssigningTripId };

  return (
    <Page
      title="Live board"
      badge={
        <ConnectionBadge
          isFailing={isFailing(board) || isFailing(attention) || fleet.hasFailed}
          updatedAt={board.dataUpdatedAt}
        />
      }
      actions={<NewTripButtons />}
    >
      <div className="flex min-h-0 flex-1 gap-4">
        <BoardMap
          trips={trips}
          vehicles={fleet.vehicles}
          notice={getMapNotice(fleet)}
          selectedTrip={listedTrip ?? unlistedTrip}
          {...handlers}
        />
        <div className="flex w-72 shrink-0 flex-col gap-3 xl:w-[312px]">
          <StatRow stats={stats} className="card py-4" />
          <AttentionPanel {...handlers} />
        </div>
      </div>
      <BoardTripPanel
        boardQuery={board}
        vehicles={fleet.vehicles}
        selectedTripId={selectedTripId}
        {...handlers}
      />
      {assigningTripId && (
        <AssignTripDialog tripId={assigningTripId} onClose={() => setAssigningTripId(null)} />
      )}
    </Page>
  );
}
