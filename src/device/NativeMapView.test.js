import { act, fireEvent, render, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import { mapHandle } from 'react-native-maps';

import MarkerIcon from '../components/map/MarkerIcon';
import { googleMapStyle } from './googleMapStyle';
import NativeMapView from './NativeMapView';

jest.mock('expo-constants', () => ({ expoConfig: { extra: {} } }));
jest.mock('../components/Icon', () => () => null);
jest.mock('react-native-maps', () => {
  const { useImperativeHandle } = require('react');
  const handle = {
    fitToCoordinates: jest.fn(),
    animateToRegion: jest.fn(),
    animateCamera: jest.fn(),
    setCamera: jest.fn(),
  };
  const HostMap = 'ProviderMap';
  function MockMap({ ref, ...props }) {
    useImperativeHandle(ref, () => handle);
    return <HostMap testID="provider-map" {...props} />;
  }
  return {
    __esModule: true,
    default: MockMap,
    Marker: 'Marker',
    Polyline: 'Polyline',
    mapHandle: handle,
  };
});

const pickup = { lat: 37.78, lng: -122.41 };
const dropoff = { lat: 37.79, lng: -122.4 };
const dropoffCoordinate = { latitude: 37.79, longitude: -122.4 };
const defaultProps = {
  lines: [],
  markers: [{ kind: 'vehicle', point: pickup, heading: 90 }],
  camera: { mode: 'fit', points: [pickup, dropoff] },
  fitPadding: { top: 84.5, right: 56, bottom: 28, left: 56 },
  isAnimated: true,
  onPan: jest.fn(),
};
const followCamera = { mode: 'follow', point: pickup };

const createMap = (props) => <NativeMapView {...defaultProps} {...props} />;
const getMap = () => screen.getByTestId('provider-map');
const getMarker = () => screen.UNSAFE_getByType('Marker');
const emitReady = () => act(() => getMap().props.onMapReady());
const emitLayout = (width, height) =>
  fireEvent(getMap(), 'layout', { nativeEvent: { layout: { width, height } } });

function renderReadyMap(props) {
  render(createMap(props));
  emitReady();
  emitLayout(390, 400);
}

beforeEach(() => {
  jest.clearAllMocks();
  jest.replaceProperty(Platform, 'OS', 'android');
  Constants.expoConfig.extra.hasGoogleMapsKey = true;
});

describe('provider', () => {
  test('Android shows a fallback when the build has no key', () => {
    Constants.expoConfig.extra.hasGoogleMapsKey = false;
    render(createMap());

    expect(screen.getByText('Map unavailable')).toBeOnTheScreen();
    expect(screen.queryByTestId('provider-map')).toBeNull();
  });

  test('iOS shows a dark map without a key', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    Constants.expoConfig.extra.hasGoogleMapsKey = false;
    render(createMap());

    expect(getMap().props).toMatchObject({ userInterfaceStyle: 'dark', customMapStyle: undefined });
  });

  test('Android gets the dark style and no toolbar', () => {
    render(createMap());

    expect(getMap().props).toMatchObject({ customMapStyle: googleMapStyle, toolbarEnabled: false });
  });
});

describe('fitting', () => {
  test('waits until the map is ready', () => {
    render(createMap());
    emitLayout(390, 400);

    expect(mapHandle.fitToCoordinates).not.toHaveBeenCalled();
  });

  test('waits for a non-zero layout', () => {
    render(createMap());
    emitReady();
    emitLayout(390, 0);

    expect(mapHandle.fitToCoordinates).not.toHaveBeenCalled();
  });

  test('passes four integer paddings', () => {
    renderReadyMap();

    expect(mapHandle.fitToCoordinates).toHaveBeenCalledWith(
      expect.arrayContaining([dropoffCoordinate]),
      { edgePadding: { top: 84, right: 56, bottom: 28, left: 56 }, animated: false },
    );
  });

  test('leaves room for the route on a small map', () => {
    renderReadyMap();
    emitLayout(390, 100);

    const { top, bottom } = mapHandle.fitToCoordinates.mock.lastCall[1].edgePadding;
    expect(top + bottom).toBeLessThan(100);
  });

  test('centers on points that coincide, which cannot be fitted', () => {
    renderReadyMap({ camera: { mode: 'fit', points: [dropoff, { ...dropoff }] } });

    expect(mapHandle.fitToCoordinates).not.toHaveBeenCalled();
    expect(mapHandle.animateToRegion).toHaveBeenCalledWith(
      expect.objectContaining(dropoffCoordinate),
      0,
    );
  });
});

describe('following', () => {
  test('a new position moves the center and keeps the zoom', () => {
    renderReadyMap({ camera: followCamera });
    screen.rerender(createMap({ camera: { mode: 'follow', point: dropoff } }));

    expect(mapHandle.animateCamera.mock.lastCall[0]).toEqual({ center: dropoffCoordinate });
  });

  test('with reduced motion the camera jumps', () => {
    renderReadyMap({ camera: followCamera, isAnimated: false });
    screen.rerender(createMap({ camera: { mode: 'follow', point: dropoff }, isAnimated: false }));

    expect(mapHandle.setCamera).toHaveBeenCalledWith({ center: dropoffCoordinate });
  });

  test('a drag is reported', () => {
    renderReadyMap({ camera: followCamera });
    fireEvent(getMap(), 'panDrag');

    expect(defaultProps.onPan).toHaveBeenCalled();
  });

  test('recentering returns to street level', () => {
    renderReadyMap({ camera: null });
    screen.rerender(createMap({ camera: { mode: 'follow', point: dropoff } }));

    expect(mapHandle.animateToRegion.mock.calls).toEqual([
      [expect.objectContaining(dropoffCoordinate), 400],
    ]);
  });
});

describe('markers and lines', () => {
  test.each([
    ['android', { rotation: 90, iconHeading: 0 }],
    ['ios', { rotation: 0, iconHeading: 90 }],
  ])('%s turns the vehicle with %j', (platform, expectedAngles) => {
    jest.replaceProperty(Platform, 'OS', platform);
    render(createMap());

    expect({
      rotation: getMarker().props.rotation,
      iconHeading: screen.UNSAFE_getByType(MarkerIcon).props.heading,
    }).toEqual(expectedAngles);
  });

  test('a marker stops tracking view changes after its layout', () => {
    render(createMap());
    expect(getMarker().props.tracksViewChanges).toBe(true);

    fireEvent(screen.getByTestId('vehicle-marker'), 'layout');

    expect(getMarker().props.tracksViewChanges).toBe(false);
  });

  test('a line with unchanged points is not sent to the native view again', () => {
    const points = [pickup, dropoff];
    const createLineMap = () => createMap({ lines: [{ id: 'driven', kind: 'primary', points }] });
    render(createLineMap());
    const { coordinates } = screen.UNSAFE_getByType('Polyline').props;

    screen.rerender(createLineMap());

    expect(screen.UNSAFE_getByType('Polyline').props.coordinates).toBe(coordinates);
  });
});
