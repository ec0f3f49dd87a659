import { divIcon, marker } from 'leaflet';

import { formatAge, getVehicleLabel, isStale } from '../../utils/tripText';
import { createSpan } from './createSpan';

// Leaflet orders markers by their y coordinate plus this offset. Stops have none.
const Z_INDEX_OFFSETS = { normal: 1000, selected: 2000, hovered: 3000 };

/** A vehicle with its heading and label. */
export default class VehicleMarker {
  constructor(map, vehicle, onClick) {
    this.arrow = createSpan('vehicle-arrow');
    this.label = createSpan('vehicle-label');
    this.element = createSpan(
      'vehicle block size-full',
      createSpan('vehicle-disc', this.arrow),
      this.label,
    );
    this.element.role = 'img';
    this.layer = marker(vehicle, {
      icon: divIcon({ html: this.element, className: '', iconSize: [34, 34] }),
      keyboard: false,
      riseOnHover: true,
      riseOffset: Z_INDEX_OFFSETS.hovered,
    });
    this.layer.on('click', onClick).addTo(map);
  }

  update(vehicle, selectedTripId) {
    const isSelected = vehicle.tripId === selectedTripId;
    const { classList } = this.element;
    classList.toggle('is-selected', isSelected);
    classList.toggle('is-stale', isStale(vehicle));
    classList.toggle('has-heading', vehicle.heading !== null);
    this.element.ariaLabel = `${vehicle.driverName}, ${vehicle.plate}, ${formatAge(vehicle.ageS)}`;
    this.label.textContent = getVehicleLabel(vehicle);
    this.arrow.style.rotate = `${vehicle.heading ?? 0}deg`;
    this.layer.setZIndexOffset(Z_INDEX_OFFSETS[isSelected ? 'selected' : 'normal']);
    this.layer.setLatLng(vehicle);
  }

  remove() {
    this.layer.remove();
  }
}
