import { add, remove, scanOutline } from 'ionicons/icons';
import { latLngBounds } from 'leaflet';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useMap } from '../../context/MapContext';
import IconButton from '../common/IconButton';

const FIT_OPTIONS = { padding: [64, 64], maxZoom: 16, animate: false };
const BUTTON_CLASSES = 'size-9 border bg-surfaceRaised hover:bg-surfaceControl';

/**
 * The zoom buttons. It fits the map to `points` when `fitKey` changes, and keeps them in view
 * until the user moves the map.
 */
export default function MapCamera({ points, fitKey, fitOptions }) {
  const map = useMap();
  const isFollowing = useRef(true);

  function fitPoints() {
    if (points.length > 0) map.fitBounds(latLngBounds(points), { ...FIT_OPTIONS, ...fitOptions });
    // Set afterwards, because fitBounds fires `movestart` synchronously.
    isFollowing.current = true;
  }

  const fitLatestPoints = useEffectEvent(fitPoints);

  useEffect(() => {
    const handleMoveStart = () => (isFollowing.current = false);
    const handleResize = () => isFollowing.current && fitLatestPoints();
    const handlers = { movestart: handleMoveStart, resize: handleResize };
    map.on(handlers);
    return () => map.off(handlers);
  }, [map]);

  const hasPoints = points.length > 0;
  useEffect(() => {
    fitLatestPoints();
  }, [map, fitKey, hasPoints]);

  useEffect(() => {
    const visibleBounds = map.getBounds().pad(-0.03);
    const isAnyPointHidden = points.some((point) => !visibleBounds.contains(point));
    if (isFollowing.current && isAnyPointHidden) fitLatestPoints();
  }, [map, points]);

  return (
    <div className="absolute right-3 top-3 flex flex-col gap-1.5">
      <IconButton
        icon={add}
        label="Zoom in"
        className={BUTTON_CLASSES}
        onClick={() => map.zoomIn()}
      />
      <IconButton
        icon={remove}
        label="Zoom out"
        className={BUTTON_CLASSES}
        onClick={() => map.zoomOut()}
      />
      {hasPoints && (
        <IconButton
          icon={scanOutline}
          label="Fit map"
          className={BUTTON_CLASSES}
          onClick={fitPoints}
        />
      )}
    </div>
  );
}
