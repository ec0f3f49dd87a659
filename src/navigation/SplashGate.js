import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';
import useServiceStore from '../hooks/useServiceStore';
import StorageErrorScreen from '../screens/StorageErrorScreen';

/** Keeps the splash screen up until the stored session and the icon font have loaded. */
export default function SplashGate({ children }) {
  const { device } = useServices();
  const { status } = useSession();
  const hasLoadFailed = useServiceStore('startup', (state) => state.hasFailed);
  const [isFontLoaded, fontError] = useFonts(Ionicons.font);
  const isReady = (status !== 'loading' || hasLoadFailed) && (isFontLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) device.splashScreen.hide();
  }, [device, isReady]);

  if (!isReady) return null;
  return hasLoadFailed ? <StorageErrorScreen /> : children;
}
