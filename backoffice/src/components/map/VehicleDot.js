import { canvas, circleMarker } from 'leaflet';

import { colors } from '../../../../src/styles/tokens';
import { getVehicleLabel, isStale } from '../../utils/tripText';
import { createSpan } from './createSpan';

const renderersByMap = new WeakMap();

/** A vehicle on a crowded map. All dots share one canvas, since hundreds of elements paint slowly. */
export default class VehicleDot {
  constructor(map, vehicle, onClick) {
    if (!renderersByMap.has(map)) renderersByMap.set(map, canvas({ tolerance: 4 }));
    this.label = createSpan('');
    this.layer = circleMarker(vehicle, {
      renderer: renderersByMap.get(map),
      color: colors.background,
      weight: 2,
    });
    this.layer.bindTooltip(this.label, { direction: 'right', offset: [8, 0], opacity: 1 });
    this.layer.on('click', onClick).addTo(map);
  }

  update(vehicle, selectedTripId) {
    this.label.textContent = getVehicleLabel(vehicle);
    // Dots fade during a selection, so that the selected trip stands out.
    this.layer.setLatLng(vehicle).setStyle({ fillOpacity: selectedTripId ? 0.35 : 1 });
    if (isStale(vehicle)) {
      this.layer.setStyle({ fillColor: colors.danger, radius: 9 }).bringToFront();
    } else {
      this.layer.setStyle({ fillColor: colors.accentLight, radius: 6 });
    }
  }

  remove() {
    this.layer.remove();
  }
}
