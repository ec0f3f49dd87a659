import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useMapView } from '../../context/ServicesContext';
import RoundIconButton from '../RoundIconButton';

// The sides keep a fitted route clear of the round buttons.
const FIT_PADDING = { top: 32, side: 84, bottom: 32 };

function getCamera(mode, boundsPoints, vehiclePoint) {
  if (mode === 'free') return null;
  if (!vehiclePoint) return { mode: 'fit', points: boundsPoints };
  if (mode === 'follow') return { mode: 'follow', point: vehiclePoint };
  return { mode: 'fit', points: [...boundsPoints, vehiclePoint] };
}

/**
 * The map with the trip's stops and the camera control. The camera follows `vehicle`, or frames
 * `boundsPoints` without one, until the driver drags the map. `coveredHeight` is the part at the
 * top that a card hides.
 */
export default function MapCanvas({
  label,
  trip,
  lines,
  boundsPoints,
  vehicle,
  coveredHeight = 0,
}) {
  const MapView = useMapView();
  const insets = useSafeAreaInsets();
  const isAnimated = !useReducedMotion();
  const [mode, setMode] = useState('follow');

  const camera = useMemo(
    () => getCamera(mode, boundsPoints, vehicle),
    [mode, boundsPoints, vehicle],
  );
  const fitPadding = useMemo(
    () => ({
      top: insets.top + coveredHeight + FIT_PADDING.top,
      right: FIT_PADDING.side,
      bottom: FIT_PADDING.bottom,
      left: insets.left + FIT_PADDING.side,
    }),
    [insets.top, insets.left, coveredHeight],
  );
  const markers = [
    { kind: 'pickup', point: trip.pickup },
    { kind: 'dropoff', point: trip.dropoff },
    ...(vehicle ? [{ kind: 'vehicle', point: vehicle, heading: vehicle.heading }] : []),
  ];

  return (
    <>
      <View role="group" aria-label={label} className="absolute inset-0">
        {/* eslint-disable-next-line react-hooks/static-components -- The entry point passes one constant component. */}
        <MapView
          lines={lines.filter((line) => line.points.length > 1)}
          markers={markers}
          camera={camera}
          fitPadding={fitPadding}
          isAnimated={isAnimated}
          onPan={() => setMode('free')}
        />
      </View>
      <View className="absolute bottom-5 right-5">
        {mode !== 'follow' && (
          <RoundIconButton
            icon="locate"
            label="Recenter"
            color="accent"
            onPress={() => setMode('follow')}
          />
        )}
        {mode === 'follow' && vehicle && (
          <RoundIconButton
            icon="scan-outline"
            label="Show whole route"
            onPress={() => setMode('fit')}
          />
        )}
      </View>
    </>
  );
}
