import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LINE_STYLES } from '../../src/components/map/mapViewContract';
import MarkerIcon, { MARKER_SIZES } from '../../src/components/map/MarkerIcon';
import { colors } from '../../src/styles/tokens';
import {
  getCameraViewport,
  getPathData,
  moveViewport,
  projectPoint,
  ROTATION_DEGREES,
} from './gridProjection';
import StreetGrid from './StreetGrid';

const INITIAL_SIZE = { width: 390, height: 400 };

function GridMarker({ kind, point, heading, viewport, size }) {
  const { x, y } = projectPoint(viewport, point);
  const left = x + (size.width - MARKER_SIZES[kind]) / 2;
  const top = y + (size.height - MARKER_SIZES[kind]) / 2;
  return (
    <View testID={`${kind}-marker`} style={{ position: 'absolute', left, top }}>
      <MarkerIcon kind={kind} heading={heading == null ? null : heading + ROTATION_DEGREES} />
    </View>
  );
}

/**
 * Stands in for the native map: an endless street grid that can be dragged.
 * @param {import('../../src/components/map/mapViewContract').MapViewProps} props
 */
export default function GridMapView({ lines, markers, camera, fitPadding, onPan }) {
  const [size, setSize] = useState(INITIAL_SIZE);
  const [draggedViewport, setDraggedViewport] = useState(null);
  const dragStartRef = useRef(null);
  const viewport = camera ? getCameraViewport(camera, size, fitPadding) : draggedViewport;

  function startDrag({ nativeEvent: { pageX, pageY } }) {
    dragStartRef.current = { pageX, pageY, viewport };
  }

  function continueDrag({ nativeEvent: { pageX, pageY } }) {
    const start = dragStartRef.current;
    const offset = { x: start.pageX - pageX, y: start.pageY - pageY };
    setDraggedViewport(moveViewport(start.viewport, offset));
    onPan();
  }

  return (
    <View
      testID="map"
      style={styles.map}
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}
      onStartShouldSetResponder={() => true}
      onResponderGrant={startDrag}
      onResponderMove={continueDrag}
    >
      <Svg
        width={size.width}
        height={size.height}
        viewBox={`${-size.width / 2} ${-size.height / 2} ${size.width} ${size.height}`}
      >
        <StreetGrid viewport={viewport} size={size} />
        {lines.map(({ id, kind, points }) => (
          <Path
            key={id}
            testID={`${id}-line`}
            d={getPathData(viewport, points)}
            fill="none"
            stroke={LINE_STYLES[kind].color}
            strokeWidth={LINE_STYLES[kind].width}
            strokeDasharray={LINE_STYLES[kind].dashPattern}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        ))}
      </Svg>
      {markers.map((marker) => (
        <GridMarker key={marker.kind} {...marker} viewport={viewport} size={size} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    overflow: 'hidden',
    backgroundColor: colors.mapGround,
  },
});
