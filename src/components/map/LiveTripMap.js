import usePlannedLine from '../../hooks/usePlannedLine';
import useServiceStore from '../../hooks/useServiceStore';
import { splitGrowingPath } from '../../utils/simplifyPath';
import MapCanvas from './MapCanvas';

export default function LiveTripMap({ trip }) {
  const { plannedLine, boundsPoints } = usePlannedLine(trip, 'secondary');
  const position = useServiceStore('tracking', (state) => state.position);
  const path = useServiceStore('tracking', (state) => state.path);
  const { head, tail } = splitGrowingPath(path);

  const lines = [
    plannedLine,
    { id: 'driven-head', kind: 'primary', points: head },
    // The position can be newer than the last kept point.
    { id: 'driven-tail', kind: 'primary', points: position ? [...tail, position] : tail },
  ];
  return (
    <MapCanvas
      label="Map of your position and route"
      trip={trip}
      lines={lines}
      boundsPoints={boundsPoints}
      vehicle={position}
    />
  );
}
