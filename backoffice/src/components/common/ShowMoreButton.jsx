import Button from './Button';

/** Loads the next page of a paged `query`. */
export default function ShowMoreButton({ query }) {
  if (!query.hasNextPage) return null;
  return (
    <div className="flex items-center justify-center gap-3 border-t p-3">
      {query.isFetchNextPageError && (
        <p role="alert" className="text-danger">
          Couldn’t load more.
        </p>
      )}
      <Button size="small" isBusy={query.isFetchingNextPage} onClick={() => query.fetchNextPage()}>
        Show more
      </Button>
    </div>
  );
}
