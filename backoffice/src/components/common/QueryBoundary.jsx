import { useState } from 'react';

import { isFailing } from '../../utils/queryState';
import ErrorState from './ErrorState';
import Skeleton from './Skeleton';

/**
 * Renders the loading and error states of `query`, and otherwise `children(data)`.
 * Data that has loaded stays on screen when a refetch fails.
 */
export default function QueryBoundary({ query, subject, isCompact, children }) {
  // A refetch without data clears `query.error`, which would flash the skeleton on every poll.
  const [lastError, setLastError] = useState(null);
  if (query.error && query.error !== lastError) setLastError(query.error);

  const hasOwnData = query.data !== undefined && !query.isPlaceholderData;
  if (!hasOwnData && lastError && isFailing(query)) {
    return (
      <ErrorState
        subject={subject}
        error={lastError}
        onRetry={query.refetch}
        isCompact={isCompact}
      />
    );
  }
  if (query.data !== undefined) return children(query.data);
  return <Skeleton subject={subject} rowCount={isCompact ? 3 : 6} />;
}
