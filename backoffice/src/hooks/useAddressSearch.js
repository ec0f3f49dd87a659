import { useQuery } from '@tanstack/react-query';
import { useDebounce } from 'use-debounce';

import { useConfig } from '../context/ConfigContext';
import { searchAddresses } from '../services/geocodeApi';

const MIN_TEXT_LENGTH = 3;
const DEBOUNCE_MS = 350;

/** The geocoder's matches for `text`. Matches for an earlier text are never returned. */
export function useAddressSearch(text) {
  const { addressSearchEnabled } = useConfig();
  const [debouncedText] = useDebounce(text, DEBOUNCE_MS);
  const isSearchable = addressSearchEnabled && text.length >= MIN_TEXT_LENGTH;
  const { data, isPending, isError } = useQuery({
    queryKey: ['addresses', text],
    queryFn: ({ signal }) => searchAddresses(text, signal),
    enabled: isSearchable && text === debouncedText,
    staleTime: 'static',
    retry: false,
  });
  return { matches: data?.matches ?? [], isSearching: isSearchable && isPending, isError };
}
