import { useEffect, useEffectEvent, useRef } from 'react';

import { useMap } from './mapContext';
import VehicleMarker from './VehicleMarker';

const MAX_LABEL_COUNT = 20;

/** `vehicles` maps a trip id to its latest location. */
export default function VehicleLayer({ vehicles, selectedTripId, onSelect }) {
  const map = useMap();
  const markersByTripId = useRef(new Map());
  const selectTrip = useEffectEvent((tripId) => onSelect?.(tripId));

  useEffect(() => {
    const markers = markersByTripId.current;

    function updateMarkers() {
      const bounds = map.getBounds();
      const visibleVehicles = [...vehicles.values()].filter((vehicle) => bounds.contains(vehicle));
      const isCompact = visibleVehicles.length > MAX_LABEL_COUNT;
      for (const [tripId, marker] of markers) {
        if (vehicles.has(tripId)) continue;
        marker.remove();
        markers.delete(tripId);
      }
      for (const [tripId, vehicle] of vehicles) {
        if (!markers.has(tripId)) {
          markers.set(tripId, new VehicleMarker(map, vehicle, () => selectTrip(tripId)));
        }
        markers.get(tripId).update(vehicle, { isSelected: tripId === selectedTripId, isCompact });
      }
    }

    updateMarkers();
    map.on('moveend', updateMarkers);
    return () => map.off('moveend', updateMarkers);
  }, [map, vehicles, selectedTripId]);

  useEffect(() => {
    const markers = markersByTripId.current;
    return () => {
      markers.forEach((marker) => marker.remove());
      markers.clear();
    };
  }, [map]);

  return null;
}
