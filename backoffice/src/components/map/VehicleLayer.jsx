import { useEffect, useEffectEvent, useRef } from 'react';

import { useMap } from '../../context/MapContext';
import VehicleDot from './VehicleDot';
import VehicleMarker from './VehicleMarker';

const MAX_LABEL_COUNT = 25;

/**
 * Draws the `vehicles` in view, a Map from trip id to latest location. Markers are updated in
 * place, outside React, because one poll can move hundreds of them.
 */
export default function VehicleLayer({ vehicles, selectedTripId, onSelect }) {
  const map = useMap();
  const markersByTripId = useRef(new Map());
  const selectTrip = useEffectEvent((tripId) => onSelect?.(tripId));

  useEffect(() => {
    const markers = markersByTripId.current;

    function updateMarkers() {
      const bounds = map.getBounds().pad(0.1);
      const visibleVehicles = new Map(
        [...vehicles].filter(([, vehicle]) => bounds.contains(vehicle)),
      );
      const isCrowded = visibleVehicles.size > MAX_LABEL_COUNT;
      const getMarkerClass = (tripId) =>
        isCrowded && tripId !== selectedTripId ? VehicleDot : VehicleMarker;

      for (const [tripId, marker] of markers) {
        if (visibleVehicles.has(tripId) && marker instanceof getMarkerClass(tripId)) continue;
        marker.remove();
        markers.delete(tripId);
      }
      for (const [tripId, vehicle] of visibleVehicles) {
        if (!markers.has(tripId)) {
          const MarkerClass = getMarkerClass(tripId);
          markers.set(tripId, new MarkerClass(map, vehicle, () => selectTrip(tripId)));
        }
        markers.get(tripId).update(vehicle, selectedTripId);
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
