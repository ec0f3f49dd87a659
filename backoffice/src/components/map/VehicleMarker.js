import { divIcon, marker } from 'leaflet';

import { getFirstName } from '../../utils/driverText';
import { formatAge, isStale } from '../../utils/tripText';
import { createSpan } from './createSpan';

function getLabel(vehicle) {
  const name = getFirstName(vehicle.driverName);
  const age = formatAge(vehicle.ageS);
  return isStale(vehicle) ? `${name} · ${age}` : `${name} · ${vehicle.plate} · ${age}`;
}

/** One vehicle on the map. It is updated in place, since a poll moves hundreds of them. */
export default class VehicleMarker {
  constructor(map, vehicle, onClick) {
    this.arrow = createSpan('vehicle-arrow');
    this.label = document.createTextNode('');
    this.element = createSpan(
      'vehicle block size-full',
      createSpan('vehicle-disc', this.arrow),
      createSpan('vehicle-label', this.label),
    );
    this.element.role = 'img';
    const icon = divIcon({ html: this.element, className: '', iconSize: [34, 34] });
    this.marker = marker(vehicle, { icon, keyboard: false, riseOnHover: true, riseOffset: 5000 })
      .on('click', onClick)
      .addTo(map);
  }

  update(vehicle, { isSelected, isCompact }) {
    const { classList } = this.element;
    classList.toggle('is-selected', isSelected);
    classList.toggle('is-compact', isCompact && !isSelected);
    classList.toggle('is-stale', isStale(vehicle));
    classList.toggle('has-heading', vehicle.heading !== null);
    this.element.ariaLabel = `${vehicle.driverName}, ${vehicle.plate}, ${formatAge(vehicle.ageS)}`;
    this.label.data = getLabel(vehicle);
    this.arrow.style.rotate = `${vehicle.heading ?? 0}deg`;
    this.marker.setZIndexOffset(getZIndexOffset(vehicle, isSelected)).setLatLng(vehicle);
  }

  remove() {
    this.marker.remove();
  }
}

function getZIndexOffset(vehicle, isSelected) {
  if (isSelected) return 3000;
  return isStale(vehicle) ? 2000 : 1000;
}
