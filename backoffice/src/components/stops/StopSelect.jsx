import { bookmarkOutline, locateOutline, locationOutline } from 'ionicons/icons';
import { useState } from 'react';

import { getStopName } from '../../../../src/utils/tripSelectors';
import { useConfig } from '../../context/ConfigContext';
import { useAddressSearch } from '../../hooks/useAddressSearch';
import { useSavedStops } from '../../hooks/useStops';
import { createPinnedStop, parseCoordinates } from '../../utils/coordinates';
import { searchStops } from '../../utils/searchText';
import SearchSelect from '../common/SearchSelect';

const MAX_SEARCH_LENGTH = 200;

const sourceListFormat = new Intl.ListFormat('en-GB', { type: 'disjunction' });

const toOptions = (stops, icon, source) =>
  stops.map((stop, index) => ({
    key: `${source} ${stop.id ?? index}`,
    value: stop,
    icon,
    title: getStopName(stop),
    detail: stop.label ? stop.address : source,
  }));

function getNotes({ addressSearch, hasSavedStopsError, hasOptions, searchText }) {
  const notes = [];
  if (hasSavedStopsError) notes.push('Couldn’t load the saved stops.');
  if (addressSearch.isSearching) notes.push('Searching addresses…');
  if (addressSearch.isError) notes.push('Address search is unavailable right now.');
  if (addressSearch.matches.length > 0) notes.push('Addresses © OpenStreetMap contributors');
  if (!hasOptions && !addressSearch.isSearching) {
    const advice = 'Paste coordinates, such as 37.7793, -122.4193, or click the map.';
    notes.push(searchText ? `No match. ${advice}` : advice);
  }
  return notes;
}

/** Chooses a stop from the saved stops, an address search or pasted coordinates. */
export default function StopSelect({ includesSavedStops, ...props }) {
  const { addressSearchEnabled } = useConfig();
  const [searchText, setSearchText] = useState('');
  const savedStops = useSavedStops();
  const position = parseCoordinates(searchText);
  const addressSearch = useAddressSearch(position ? '' : searchText);

  const savedMatches = includesSavedStops ? searchStops(savedStops.data ?? [], searchText) : [];
  const options = [
    ...toOptions(position ? [createPinnedStop(position)] : [], locateOutline, 'Coordinates'),
    ...toOptions(savedMatches, bookmarkOutline, 'Saved stop'),
    ...toOptions(addressSearch.matches, locationOutline, 'Address'),
  ];
  const sources = [includesSavedStops && 'a stop', addressSearchEnabled && 'an address'];

  return (
    <SearchSelect
      placeholder={`Enter ${sourceListFormat.format([...sources.filter(Boolean), 'coordinates'])}`}
      maxLength={MAX_SEARCH_LENGTH}
      onSearch={setSearchText}
      options={options}
      notes={getNotes({
        addressSearch,
        hasSavedStopsError: includesSavedStops && savedStops.isLoadingError,
        hasOptions: options.length > 0,
        searchText,
      })}
      {...props}
    />
  );
}
