import { useSearchParams } from 'react-router';

import { useConfig } from '../context/ConfigContext';
import { getTripListParams, parseTripFilters } from '../utils/tripFilters';
import { useNow } from './useNow';

/** The trip list's filters. They are kept in the URL, so Back and bookmarks restore them. */
export function useTripFilters() {
  const { timeZone } = useConfig();
  const now = useNow(60_000);
  const [searchParams, setSearchParams] = useSearchParams();
  const filters = parseTripFilters(searchParams);

  function changeFilters(changes) {
    // `searchParams` lags until the previous change has rendered, and would undo that change.
    const currentParams = new URLSearchParams(window.location.search);
    const entries = Object.entries({ ...Object.fromEntries(currentParams), ...changes });
    setSearchParams(
      entries.filter(([, value]) => value),
      { replace: true },
    );
  }

  return {
    filters,
    params: getTripListParams(filters, timeZone, now),
    changeFilters,
    showAllTrips: () => setSearchParams({ period: 'all' }, { replace: true }),
  };
}
