import { divIcon, marker } from 'leaflet';
import { useEffect } from 'react';

import { getStopName } from '../../../../src/utils/tripSelectors';
import { createSpan } from './createSpan';
import { useMap } from './mapContext';

const KINDS = {
  pickup: { className: 'stop-marker-pickup', label: 'Pickup' },
  dropoff: { className: 'stop-marker-dropoff', label: 'Drop-off' },
  saved: { className: 'stop-marker-pickup', label: 'Stop' },
};

export default function StopMarker({ stop, kind }) {
  const map = useMap();
  const { lat, lng } = stop;
  const name = getStopName(stop);

  useEffect(() => {
    const { className, label } = KINDS[kind];
    const icon = divIcon({ className, iconSize: [22, 22], tooltipAnchor: [0, -10] });
    const layer = marker({ lat, lng }, { icon, keyboard: false })
      .bindTooltip(createSpan('', name), { direction: 'top', opacity: 1 })
      .addTo(map);
    layer.getElement().role = 'img';
    layer.getElement().ariaLabel = `${label}: ${name}`;
    return () => layer.remove();
  }, [map, lat, lng, name, kind]);

  return null;
}
