import { useSavedStops } from '../../hooks/useStops';
import { isAssignable } from '../../utils/tripText';
import MapCamera from '../map/MapCamera';
import MapNotice from '../map/MapNotice';
import MapView from '../map/MapView';
import StopMarker from '../map/StopMarker';
import TripLayer from '../map/TripLayer';
import VehicleLayer from '../map/VehicleLayer';
import SelectedTripCard from './SelectedTripCard';

// Room for the vehicles' labels on the right, and for the selected trip's card at the bottom.
const OVERVIEW_FIT = { paddingTopLeft: [64, 80], paddingBottomRight: [200, 64] };
const SELECTION_FIT = { paddingTopLeft: [64, 48], paddingBottomRight: [160, 120] };

function getUpcomingPickups(trips) {
  const pickups = trips.filter(isAssignable).map(({ pickup }) => pickup);
  return new Map(pickups.map((stop) => [`${stop.lat} ${stop.lng}`, stop]));
}

export default function BoardMap({ trips, vehicles, notice, selectedTrip, onSelect, onAssign }) {
  const { data: savedStops = [] } = useSavedStops();
  const pickups = getUpcomingPickups(trips);
  const overviewPoints = [...vehicles.values(), ...pickups.values()];
  const selectedVehicle = vehicles.get(selectedTrip?.id);

  return (
    <MapView label="Live map" className="min-w-0 flex-1">
      {selectedTrip ? (
        <>
          <TripLayer trip={selectedTrip} vehicle={selectedVehicle} fitOptions={SELECTION_FIT} />
          <SelectedTripCard
            trip={selectedTrip}
            vehicle={selectedVehicle}
            onAssign={onAssign}
            onClose={() => onSelect(null)}
          />
        </>
      ) : (
        <>
          {[...pickups].map(([key, stop]) => (
            <StopMarker key={key} stop={stop} kind="pickup" />
          ))}
          <MapCamera
            points={overviewPoints.length > 0 ? overviewPoints : savedStops}
            fitKey={`${vehicles.size > 0} ${pickups.size > 0}`}
            fitOptions={OVERVIEW_FIT}
          />
        </>
      )}
      <VehicleLayer vehicles={vehicles} selectedTripId={selectedTrip?.id} onSelect={onSelect} />
      {!selectedTrip && <MapNotice>{notice}</MapNotice>}
    </MapView>
  );
}
