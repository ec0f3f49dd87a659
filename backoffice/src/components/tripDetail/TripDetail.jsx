import { useState } from 'react';

import { useVehicles } from '../../hooks/useBoard';
import MapView from '../map/MapView';
import TripLayer from '../map/TripLayer';
import VehicleLayer from '../map/VehicleLayer';
import AuditLog from './AuditLog';
import RouteLegend from './RouteLegend';
import TripDriverCard from './TripDriverCard';
import TripSummaryCard from './TripSummaryCard';

export default function TripDetail({ trip }) {
  const isInProgress = trip.status === 'in_progress';
  const { vehicles } = useVehicles({ enabled: isInProgress });
  const vehicle = isInProgress ? vehicles.get(trip.id) : undefined;
  const [formerDriver, setFormerDriver] = useState(null);

  return (
    <div className="flex min-h-0 flex-1 gap-4">
      <div
        role="group"
        aria-label="Trip details"
        tabIndex={0}
        className="flex w-[360px] shrink-0 flex-col gap-4 overflow-y-auto rounded-card xl:w-[420px]"
      >
        <TripSummaryCard trip={trip} vehicle={vehicle} />
        <TripDriverCard trip={trip} />
      </div>
      <div className="flex min-w-0 flex-1 flex-col gap-4">
        <MapView label="Trip map" className="flex-[3]">
          <TripLayer trip={trip} driverId={formerDriver?.id} vehicle={vehicle} />
          <VehicleLayer vehicles={new Map(vehicle && [[trip.id, vehicle]])} />
          {(trip.startedAt || formerDriver) && <RouteLegend driverName={formerDriver?.name} />}
        </MapView>
        <AuditLog trip={trip} shownDriverId={formerDriver?.id} onShowPath={setFormerDriver} />
      </div>
    </div>
  );
}
