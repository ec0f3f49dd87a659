import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import Skeleton from '../Skeleton';

/** The loading, error or empty state of the list. `history` is the result of `useHistory`. */
export default function HistoryPlaceholder({ history }) {
  if (history.hasLoaded) {
    return (
      <EmptyState
        icon="time-outline"
        title="No trips in this period"
        body="Completed and cancelled trips show up here. Try other dates."
      />
    );
  }
  if (!history.error) {
    return <Skeleton label="Loading history" className="mt-3" />;
  }
  return (
    <ErrorState
      title="Couldn’t load your history"
      error={history.error}
      onRetry={history.refresh}
    />
  );
}
