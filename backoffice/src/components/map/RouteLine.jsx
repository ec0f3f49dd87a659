import { polyline } from 'leaflet';
import { useEffect } from 'react';

import { colors } from '../../../../src/styles/tokens';
import { useMap } from '../../context/MapContext';

/** `color` is a key of the color tokens. A grey line is drawn below the others. */
export default function RouteLine({ points, color, isDashed, className }) {
  const map = useMap();

  useEffect(() => {
    if (points.length < 2) return undefined;
    const layer = polyline(points, {
      color: colors[color],
      weight: isDashed ? 3 : 5,
      dashArray: isDashed ? '2 9' : undefined,
      interactive: false,
      className,
    }).addTo(map);
    if (color === 'plannedRoute') layer.bringToBack();
    return () => layer.remove();
  }, [map, points, color, isDashed, className]);

  return null;
}
