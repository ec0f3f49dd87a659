import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import Skeleton from '../Skeleton';

/** The loading, error or empty state of the list. `status` is the result of `useTripsStatus`. */
export default function TripsPlaceholder({ status }) {
  if (status.hasLoaded) {
    return (
      <EmptyState
        icon="bus-outline"
        title="No trips assigned"
        body="New trips show up here as soon as dispatch sends them."
      />
    );
  }
  if (!status.error) return <Skeleton label="Loading trips" />;

  return (
    <ErrorState
      title="Couldn’t load your trips"
      error={status.error}
      isBusy={status.isRefreshing}
      onRetry={status.refresh}
    />
  );
}
