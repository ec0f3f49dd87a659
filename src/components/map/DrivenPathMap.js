import { useMemo } from 'react';
import { View } from 'react-native';

import usePlannedLine from '../../hooks/usePlannedLine';
import { simplifyPath } from '../../utils/simplifyPath';
import Badge from '../Badge';
import MapCanvas from './MapCanvas';

/** The path of an ended trip. The planned route stands in, in grey, while there is no `path`. */
export default function DrivenPathMap({ trip, path, isLoading }) {
  const { plannedLine, boundsPoints: plannedBounds } = usePlannedLine(trip, 'secondary');
  const points = useMemo(() => simplifyPath(path ?? []), [path]);
  const boundsPoints = useMemo(() => [...plannedBounds, ...points], [plannedBounds, points]);
  const hasPath = points.length > 1;

  return (
    <>
      <MapCanvas
        label={hasPath ? 'Map of the driven route' : 'Map of the planned route'}
        trip={trip}
        lines={[hasPath ? { id: 'driven', kind: 'primary', points } : plannedLine]}
        boundsPoints={boundsPoints}
      />
      {isLoading && (
        <View
          accessible
          role="progressbar"
          aria-label="Loading the driven route"
          className="absolute bottom-5 self-center"
        >
          <Badge label="Loading route…" icon="map-outline" />
        </View>
      )}
    </>
  );
}
