import { clsx } from 'clsx';
import { map as createMap, tileLayer } from 'leaflet';
import { useCallback, useEffect, useState } from 'react';

import 'leaflet/dist/leaflet.css';
import '../../styles/map.css';
import { useConfig } from '../../context/ConfigContext';
import { MapContext } from '../../context/MapContext';

// Routes and addresses also derive from OpenStreetMap, so this is shown even without tiles.
const ATTRIBUTION =
  '© <a href="https://www.openstreetmap.org/copyright" target="_blank" rel="noreferrer">OpenStreetMap</a> contributors';

const MAP_OPTIONS = {
  center: [20, 0],
  zoom: 2,
  minZoom: 2,
  maxZoom: 18,
  zoomSnap: 0.25,
  zoomControl: false,
  // Leaflet's zoom animation throws when the map is removed before it ends.
  zoomAnimation: false,
  fadeAnimation: false,
  trackResize: false,
};

/** A Leaflet map whose children are layers and overlays. `onPick` receives a clicked position. */
export default function MapView({ label, className, onPick, children }) {
  const { mapTileUrl } = useConfig();
  const [map, setMap] = useState(null);

  const attachMap = useCallback(
    (container) => {
      const leafletMap = createMap(container, MAP_OPTIONS);
      leafletMap.attributionControl.setPrefix(false).addAttribution(ATTRIBUTION);
      if (mapTileUrl) tileLayer(mapTileUrl).addTo(leafletMap);
      const resizeObserver = new ResizeObserver(() => leafletMap.invalidateSize());
      resizeObserver.observe(container);
      setMap(leafletMap);
      return () => {
        resizeObserver.disconnect();
        leafletMap.remove();
      };
    },
    [mapTileUrl],
  );

  useEffect(() => {
    if (!map || !onPick) return undefined;
    const handleClick = ({ latlng }) => onPick(latlng.wrap());
    map.on('click', handleClick);
    return () => map.off('click', handleClick);
  }, [map, onPick]);

  return (
    <section
      aria-label={label}
      className={clsx(
        'relative isolate overflow-hidden rounded-card border',
        onPick && 'is-picking',
        className,
      )}
    >
      <div ref={attachMap} role="application" aria-label={label} className="absolute inset-0 z-0" />
      {map && <MapContext value={map}>{children}</MapContext>}
    </section>
  );
}
