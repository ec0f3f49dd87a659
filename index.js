import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';

import App from './App';
import { createServices } from './src/createServices';
import { createDeviceAdapters } from './src/device/createDeviceAdapters';
import NativeMapView from './src/device/NativeMapView';

const apiUrl = process.env.EXPO_PUBLIC_API_URL.replace(/\/+$/, '');

// The services start at module scope, because the OS also runs this file for a background task,
// and then mounts no component.
const services = createServices({ adapters: createDeviceAdapters(apiUrl), apiUrl });

SplashScreen.preventAutoHideAsync();

registerRootComponent(function PhoneApp() {
  return <App services={services} MapView={NativeMapView} />;
});
