import { clsx } from 'clsx';
import { createOutline, searchOutline, trashOutline } from 'ionicons/icons';
import { useState } from 'react';

import { searchStops } from '../../utils/searchText';
import EmptyState from '../common/EmptyState';
import IconButton from '../common/IconButton';
import SearchInput from '../common/SearchInput';
import MapCamera from '../map/MapCamera';
import MapView from '../map/MapView';
import StopMarker from '../map/StopMarker';

/** The searchable list of saved stops beside their map. */
export default function StopDirectory({ stops, onEdit, onDelete }) {
  const [searchText, setSearchText] = useState('');
  const [selectedId, setSelectedId] = useState(null);
  const matches = searchStops(stops, searchText);
  const selectedStop = matches.find(({ id }) => id === selectedId);

  return (
    <div className="flex min-h-0 flex-1 gap-4">
      <div className="flex w-[380px] shrink-0 flex-col gap-3 xl:w-[460px]">
        <SearchInput
          label="Search stops"
          placeholder="Name or address"
          value={searchText}
          onChange={setSearchText}
        />
        <div className="card flex min-h-0 flex-1 flex-col overflow-y-auto">
          {matches.length === 0 ? (
            <EmptyState icon={searchOutline} title="No stops match" message="Try fewer words." />
          ) : (
            <ul aria-label="Saved stops" className="divide-y">
              {matches.map((stop) => (
                <li
                  key={stop.id}
                  className={clsx(
                    'flex items-center gap-1 pr-3',
                    stop === selectedStop && 'selected-row',
                  )}
                >
                  <button
                    type="button"
                    aria-pressed={stop === selectedStop}
                    className="min-w-0 flex-1 rounded-card py-3 pl-5 text-left -outline-offset-4"
                    onClick={() => setSelectedId(stop === selectedStop ? null : stop.id)}
                  >
                    <span className="block font-medium">{stop.label}</span>
                    <span className="block text-caption text-textSecondary">{stop.address}</span>
                  </button>
                  <IconButton
                    icon={createOutline}
                    label={`Edit ${stop.label}`}
                    onClick={() => onEdit(stop)}
                  />
                  <IconButton
                    icon={trashOutline}
                    label={`Delete ${stop.label}`}
                    onClick={() => onDelete(stop)}
                  />
                </li>
              ))}
            </ul>
          )}
        </div>
      </div>
      <MapView label="Map of the saved stops" className="min-w-0 flex-1">
        {matches.map((stop) => (
          <StopMarker
            key={stop.id}
            stop={stop}
            kind="saved"
            onClick={() => setSelectedId(stop.id)}
          />
        ))}
        <MapCamera
          points={selectedStop ? [selectedStop] : matches}
          fitKey={selectedStop?.id ?? matches.length}
        />
      </MapView>
    </div>
  );
}
