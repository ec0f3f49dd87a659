import Constants from 'expo-constants';
import { memo, useEffect, useRef, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import ProviderMap, { Marker, Polyline } from 'react-native-maps';

import MapUnavailable from '../components/map/MapUnavailable';
import { LINE_STYLES, STREET_LEVEL_SPAN_DEGREES } from '../components/map/mapViewContract';
import MarkerIcon from '../components/map/MarkerIcon';
import { colors } from '../styles/tokens';
import { googleMapStyle } from './googleMapStyle';

const CAMERA_ANIMATION_MS = 400;
const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

const toCoordinate = ({ lat, lng }) => ({ latitude: lat, longitude: lng });

const toStreetRegion = (point) => ({
  ...toCoordinate(point),
  latitudeDelta: STREET_LEVEL_SPAN_DEGREES,
  longitudeDelta: STREET_LEVEL_SPAN_DEGREES,
});

const hasDistinctPoints = (points) =>
  points.some(({ lat, lng }) => lat !== points[0].lat || lng !== points[0].lng);

/** Android reads each side as an integer, and throws when the padding leaves no room. */
function toEdgePadding({ top, right, bottom, left }, { width, height }) {
  const clampPadding = (padding, length) => Math.floor(Math.min(padding, length * 0.4));
  return {
    top: clampPadding(top, height),
    right: clampPadding(right, width),
    bottom: clampPadding(bottom, height),
    left: clampPadding(left, width),
  };
}

const MapLine = memo(function MapLine({ kind, points, zIndex }) {
  const { color, width, dashPattern } = LINE_STYLES[kind];
  return (
    <Polyline
      coordinates={points.map(toCoordinate)}
      strokeColor={color}
      strokeWidth={width}
      lineDashPattern={dashPattern}
      // With round caps, Android draws dots in place of dashes.
      lineCap={dashPattern ? 'butt' : 'round'}
      lineJoin="round"
      zIndex={zIndex}
    />
  );
});

function MapMarker({ kind, point, heading, zIndex }) {
  const [hasLayout, setHasLayout] = useState(false);
  // Android draws a snapshot of the child and rotates that. Apple Maps ignores `rotation`.
  const isRotatedNatively = Platform.OS === 'android' && heading != null;
  return (
    <Marker
      coordinate={toCoordinate(point)}
      anchor={CENTER_ANCHOR}
      rotation={isRotatedNatively ? heading : 0}
      tracksViewChanges={!hasLayout}
      zIndex={zIndex}
    >
      <View collapsable={false} onLayout={() => setHasLayout(true)} testID={`${kind}-marker`}>
        <MarkerIcon kind={kind} heading={isRotatedNatively ? 0 : heading} />
      </View>
    </Marker>
  );
}

function InteractiveMap({ lines, markers, camera, fitPadding, isAnimated, onPan }) {
  const mapRef = useRef(null);
  const appliedModeRef = useRef(undefined);
  const [isReady, setIsReady] = useState(false);
  const [layout, setLayout] = useState({ width: 0, height: 0 });

  useEffect(() => {
    if (!isReady || layout.width === 0 || layout.height === 0) return;
    const map = mapRef.current;
    const previousMode = appliedModeRef.current;
    appliedModeRef.current = camera?.mode ?? null;
    if (!camera) return;

    const animated = isAnimated && previousMode !== undefined;
    if (camera.mode === 'fit' && hasDistinctPoints(camera.points)) {
      const edgePadding = toEdgePadding(fitPadding, layout);
      map.fitToCoordinates(camera.points.map(toCoordinate), { edgePadding, animated });
    } else if (camera.mode === 'follow' && previousMode === 'follow') {
      // Only the center moves, so that the driver's zoom is kept.
      const nextCamera = { center: toCoordinate(camera.point) };
      if (animated) map.animateCamera(nextCamera, { duration: CAMERA_ANIMATION_MS });
      else map.setCamera(nextCamera);
    } else {
      const region = toStreetRegion(camera.point ?? camera.points[0]);
      map.animateToRegion(region, animated ? CAMERA_ANIMATION_MS : 0);
    }
  }, [camera, fitPadding, isAnimated, isReady, layout]);

  return (
    <ProviderMap
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={toStreetRegion(markers[0].point)}
      userInterfaceStyle="dark"
      customMapStyle={Platform.OS === 'android' ? googleMapStyle : undefined}
      loadingBackgroundColor={colors.mapGround}
      // North stays up, so that a heading is also the marker's angle on the screen.
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      showsPointsOfInterests={false}
      onMapReady={() => setIsReady(true)}
      onLayout={({ nativeEvent }) => setLayout(nativeEvent.layout)}
      onPanDrag={onPan}
    >
      {lines.map(({ id, kind, points }, index) => (
        <MapLine key={`${id}-${kind}`} kind={kind} points={points} zIndex={index} />
      ))}
      {markers.map((marker, index) => (
        // The key renews Android's snapshot when the vehicle's dot becomes an arrow.
        <MapMarker key={`${marker.kind}-${marker.heading == null}`} {...marker} zIndex={index} />
      ))}
    </ProviderMap>
  );
}

/** @param {import('../components/map/mapViewContract').MapViewProps} props */
export default function NativeMapView(props) {
  // Google Maps crashes the app when the build has no API key.
  if (Platform.OS === 'android' && !Constants.expoConfig.extra.hasGoogleMapsKey) {
    return <MapUnavailable />;
  }
  return <InteractiveMap {...props} />;
}
