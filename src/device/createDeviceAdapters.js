import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Battery from 'expo-battery';
import { getRandomBytesAsync, randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { Platform } from 'react-native';

import { createPushService } from '../services/pushService';
import { appStateAdapter } from './appStateAdapter';
import { backgroundTaskAdapter } from './backgroundTaskAdapter';
import { createCipherAdapter } from './cipherAdapter';
import { createCrashReporterAdapter } from './crashReporterAdapter';
import { imagePickerAdapter } from './imagePickerAdapter';
import { linkingAdapter } from './linkingAdapter';
import { locationAdapter } from './locationAdapter';
import { createNetworkAdapter, createSocket } from './networkAdapter';
import { createNotificationAdapter } from './notificationAdapter';
import { secureStoreAdapter } from './secureStoreAdapter';

const KEEP_AWAKE_TAG = 'active-trip';

/** Returns the phone's implementation of every adapter that `createServices` takes. */
export function createDeviceAdapters(apiUrl) {
  return {
    platform: Platform.OS,
    timers: {
      setTimeout: (callback, delayMs) => setTimeout(callback, delayMs),
      clearTimeout: (timerId) => clearTimeout(timerId),
    },
    keyValueStore: AsyncStorage,
    secureStore: secureStoreAdapter,
    cipher: createCipherAdapter(),
    // The synchronous `getRandomBytes` can fall back to Math.random.
    random: { createId: randomUUID, getBytes: getRandomBytesAsync },
    location: locationAdapter,
    notifications: createNotificationAdapter(),
    pushService: createPushService(),
    appState: appStateAdapter,
    backgroundTask: backgroundTaskAdapter,
    // The timeout of XMLHttpRequest is native, so it also fires while JavaScript timers are stopped.
    httpAdapter: 'xhr',
    createSocket,
    network: createNetworkAdapter(apiUrl),
    battery: { isOptimized: Battery.isBatteryOptimizationEnabledAsync },
    linking: linkingAdapter,
    keepAwake: {
      activate: () => activateKeepAwakeAsync(KEEP_AWAKE_TAG),
      deactivate: () => deactivateKeepAwake(KEEP_AWAKE_TAG),
    },
    imagePicker: imagePickerAdapter,
    haptics: {
      success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
      error: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Error),
      selection: () => Haptics.selectionAsync(),
    },
    splashScreen: { hide: () => SplashScreen.hide() },
    crashReporter: createCrashReporterAdapter({ isDevBuild: __DEV__ }),
    locale: {
      uses24HourClock: () => getCalendars()[0].uses24hourClock ?? false,
      getTimeZone: () => getCalendars()[0].timeZone ?? 'UTC',
    },
  };
}
