import MapNotice from '../map/MapNotice';

export default function RouteLegend({ driverName }) {
  return (
    <MapNotice>
      <span className="mr-2 inline-block h-1 w-5 rounded-full bg-plannedRoute align-middle" />
      Planned
      <span className="ml-4 mr-2 inline-block h-1 w-5 rounded-full bg-accent align-middle" />
      {driverName ? `Driven by ${driverName}` : 'Driven'}
    </MapNotice>
  );
}
