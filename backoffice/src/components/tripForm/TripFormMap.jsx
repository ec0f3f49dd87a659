import { swapVerticalOutline } from 'ionicons/icons';
import { useMemo } from 'react';

import { useSavedStops } from '../../hooks/useStops';
import { createPinnedStop } from '../../utils/coordinates';
import { TRIP_FIELD_LABELS } from '../../utils/tripText';
import Button from '../common/Button';
import MapCamera from '../map/MapCamera';
import MapNotice from '../map/MapNotice';
import MapView from '../map/MapView';
import RouteLine from '../map/RouteLine';
import StopMarker from '../map/StopMarker';

export default function TripFormMap({ pickup, dropoff, pickedStopName, onPick, onSwap }) {
  const { data: savedStops = [] } = useSavedStops();
  const stops = useMemo(() => [pickup, dropoff].filter(Boolean), [pickup, dropoff]);
  // With one stop, the wider view stays, so that the other can still be clicked.
  const visiblePoints = stops.length === 2 ? stops : [...stops, ...savedStops];

  const isUnused = (savedStop) => !stops.some(({ label }) => label === savedStop.label);

  return (
    <MapView
      label="Map of the stops"
      className="min-w-0 flex-1"
      onPick={pickedStopName && ((position) => onPick(createPinnedStop(position)))}
    >
      <RouteLine points={stops} color="accent" isDashed />
      {pickedStopName &&
        savedStops
          .filter(isUnused)
          .map((stop) => (
            <StopMarker key={stop.id} stop={stop} kind="suggestion" onClick={onPick} />
          ))}
      {pickup && <StopMarker stop={pickup} kind="pickup" />}
      {dropoff && <StopMarker stop={dropoff} kind="dropoff" />}
      <MapCamera
        points={visiblePoints}
        fitKey={stops.length === 2 && stops.map(({ lat, lng }) => [lat, lng]).join()}
      />
      {pickedStopName && (
        <MapNotice>
          Click the map to set the {TRIP_FIELD_LABELS[pickedStopName].toLowerCase()}
        </MapNotice>
      )}
      {stops.length > 0 && (
        <Button
          size="small"
          icon={swapVerticalOutline}
          className="absolute bottom-7 left-3"
          onClick={onSwap}
        >
          Swap stops
        </Button>
      )}
    </MapView>
  );
}
