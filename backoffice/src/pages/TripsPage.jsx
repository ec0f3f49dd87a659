import { clsx } from 'clsx';
import { busOutline, calendarOutline, searchOutline } from 'ionicons/icons';
import { useState } from 'react';

import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import QueryBoundary from '../components/common/QueryBoundary';
import ShowMoreButton from '../components/common/ShowMoreButton';
import Page from '../components/layout/Page';
import StaleBadge from '../components/layout/StaleBadge';
import AssignTripDialog from '../components/trips/AssignTripDialog';
import ExportButton from '../components/trips/ExportButton';
import NewTripButtons from '../components/trips/NewTripButtons';
import TripFilterBar from '../components/trips/TripFilterBar';
import TripTable from '../components/trips/TripTable';
import { useTripFilters } from '../hooks/useTripFilters';
import { useTripList } from '../hooks/useTrips';
import { isRangeReversed } from '../utils/tripFilters';

export default function TripsPage() {
  const { filters, params, changeFilters, showAllTrips } = useTripFilters();
  const isReversed = isRangeReversed(filters);
  const tripList = useTripList(params, { enabled: !isReversed });
  const [assigningTripId, setAssigningTripId] = useState(null);

  function renderEmptyState() {
    const isNarrowed = Boolean(filters.search || filters.status || filters.driverId);
    const isEverything = !isNarrowed && filters.period === 'all';
    return (
      <EmptyState
        icon={isNarrowed ? searchOutline : busOutline}
        title={
          isNarrowed ? 'No trips match' : `No trips ${isEverything ? 'yet' : 'in this period'}`
        }
        message={
          isNarrowed
            ? 'Try another search, status, driver or period.'
            : 'Add one with New trip, or import a CSV file.'
        }
        action={!isEverything && <Button onClick={showAllTrips}>Show all trips</Button>}
      />
    );
  }

  function renderTrips(trips) {
    if (trips.length === 0) return renderEmptyState();
    return (
      <TripTable
        trips={trips}
        footer={<ShowMoreButton query={tripList} />}
        onAssign={setAssigningTripId}
      />
    );
  }

  return (
    <Page
      title="Trips"
      badge={<StaleBadge query={tripList} />}
      actions={
        <>
          {!isReversed && <ExportButton params={params} />}
          <NewTripButtons />
        </>
      }
    >
      <TripFilterBar filters={filters} onChange={changeFilters} />
      <div
        aria-busy={tripList.isPlaceholderData}
        className={clsx(
          'card flex min-h-0 flex-1 flex-col',
          tripList.isPlaceholderData && !isReversed && 'opacity-70 transition-opacity delay-200',
        )}
      >
        {isReversed ? (
          <EmptyState
            icon={calendarOutline}
            title="The dates are reversed"
            message="Choose a To date that is on or after the From date."
          />
        ) : (
          <QueryBoundary query={tripList} subject="the trips">
            {renderTrips}
          </QueryBoundary>
        )}
      </div>
      {assigningTripId && (
        <AssignTripDialog tripId={assigningTripId} onClose={() => setAssigningTripId(null)} />
      )}
    </Page>
  );
}
