import usePlannedLine from '../../hooks/usePlannedLine';
import MapCanvas from './MapCanvas';

export default function PlannedRouteMap({ trip }) {
  const { plannedLine, boundsPoints } = usePlannedLine(trip, 'primary');
  return (
    <MapCanvas
      label="Map of the planned route"
      trip={trip}
      lines={[plannedLine]}
      boundsPoints={boundsPoints}
    />
  );
}
