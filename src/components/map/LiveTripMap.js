import usePlannedLine from '../../hooks/usePlannedLine';
import useServiceStore from '../../hooks/useServiceStore';
import MapCanvas from './MapCanvas';

export default function LiveTripMap({ trip, coveredHeight }) {
  const { plannedLine, boundsPoints } = usePlannedLine(trip, 'secondary');
  const position = useServiceStore('tracking', (state) => state.position);
  // The tracker bounds the length of `path`. Its last point can be older than `position`.
  const path = useServiceStore('tracking', (state) => state.path);
  const points = position ? [...path, position] : path;

  return (
    <MapCanvas
      label="Map of your position and route"
      trip={trip}
      lines={[plannedLine, { id: 'driven', kind: 'primary', points }]}
      boundsPoints={boundsPoints}
      vehicle={position}
      coveredHeight={coveredHeight}
    />
  );
}
