import { circleMarker, divIcon, marker } from 'leaflet';
import { useEffect, useEffectEvent } from 'react';

import { colors } from '../../../../src/styles/tokens';
import { getStopName } from '../../../../src/utils/tripSelectors';
import { useMap } from '../../context/MapContext';
import { createSpan } from './createSpan';

// Rings share one SVG element, so that hundreds of saved stops paint quickly.
const createRing = (position, color, fillColor) =>
  circleMarker(position, {
    color,
    fillColor,
    fillOpacity: 1,
    radius: 8.5,
    weight: 5,
    pane: 'markerPane',
    bubblingMouseEvents: false,
  });

const createGreenRing = (position) => createRing(position, colors.success, colors.background);

const createGreyRing = (position) =>
  createRing(position, colors.surfaceControl, colors.textSecondary);

const createSquare = (position) =>
  marker(position, {
    icon: divIcon({ className: 'dropoff-marker', iconSize: [22, 22] }),
    keyboard: false,
  });

const KINDS = {
  pickup: { label: 'Pickup', createLayer: createGreenRing },
  dropoff: { label: 'Drop-off', createLayer: createSquare },
  saved: { label: 'Stop', createLayer: createGreenRing },
  suggestion: { label: 'Saved stop', createLayer: createGreyRing },
};

export default function StopMarker({ stop, kind, onClick }) {
  const map = useMap();
  const { lat, lng } = stop;
  const name = getStopName(stop);
  const handleClick = useEffectEvent(() => onClick?.(stop));

  useEffect(() => {
    const { label, createLayer } = KINDS[kind];
    const layer = createLayer({ lat, lng })
      .bindTooltip(createSpan('', name), { direction: 'top', offset: [0, -10], opacity: 1 })
      .on('click', () => handleClick())
      .addTo(map);
    // The lists and fields beside the map are the keyboard's way to a stop.
    Object.assign(layer.getElement(), {
      role: 'img',
      ariaLabel: `${label}: ${name}`,
      tabIndex: -1,
    });
    return () => layer.remove();
  }, [map, lat, lng, name, kind]);

  return null;
}
