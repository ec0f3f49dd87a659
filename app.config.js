const { dirname, join } = require('node:path');

const { AndroidConfig, withGradleProperties } = require('expo/config-plugins');

const { version } = require('./package.json');

const APPLICATION_ID = 'com.amberline.driver';
const BACKGROUND_COLOR = '#0B0B10';
// Android's default of 6 MB holds about a day of driving offline.
const ASYNC_STORAGE_SIZE_MB = 64;

const LOCATION_USAGE =
  'Amberline records your route and shares your position with dispatch during a trip.';
const BACKGROUND_LOCATION_USAGE =
  'Amberline records your route and shares your position with dispatch during a trip, also while the phone is locked or you use a navigation app. Tracking stops when the trip ends.';

/** A release build refuses cleartext traffic, so it would install and then never connect. */
function assertSecureApiUrl({ EXPO_PUBLIC_API_URL, EAS_BUILD_PROFILE, NODE_ENV }) {
  const isRelease = EAS_BUILD_PROFILE
    ? EAS_BUILD_PROFILE !== 'development'
    : NODE_ENV === 'production';
  if (isRelease && !/^https:\/\/[^/]/.test(EXPO_PUBLIC_API_URL ?? '')) {
    throw new Error(
      `EXPO_PUBLIC_API_URL must be an https URL in a release build, but is "${EXPO_PUBLIC_API_URL ?? ''}". See .env.example.`,
    );
  }
}

function withAsyncStorageSize(config) {
  return withGradleProperties(config, (gradleConfig) => {
    gradleConfig.modResults = AndroidConfig.BuildProperties.updateAndroidBuildProperty(
      gradleConfig.modResults,
      'AsyncStorage_db_size_in_MB',
      String(ASYNC_STORAGE_SIZE_MB),
    );
    return gradleConfig;
  });
}

function getPlugins({ googleMapsKey, hasFirebase }) {
  const notifeeDirectory = dirname(require.resolve('@notifee/react-native/package.json'));
  return [
    [
      'expo-build-properties',
      {
        android: { extraMavenRepos: [join(notifeeDirectory, 'android', 'libs')] },
        // React Native Firebase needs this, whether or not Firebase is configured.
        ios: { useFrameworks: 'dynamic' },
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION_USAGE,
        locationAlwaysPermission: BACKGROUND_LOCATION_USAGE,
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_USAGE,
        // The module links Core Motion, and the App Store rejects that without a description.
        motionUsagePermission: 'Amberline does not read your motion or fitness activity.',
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: './assets/notification-icon.png',
      },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: 'Amberline uses the camera to attach a photo to your support message.',
        photosPermission: 'Amberline attaches the photo that you choose to your support message.',
        microphonePermission: false,
      },
    ],
    [
      'expo-splash-screen',
      { image: './assets/splash-icon.png', imageWidth: 160, backgroundColor: BACKGROUND_COLOR },
    ],
    ['expo-secure-store', { faceIDPermission: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: googleMapsKey }],
    'expo-background-task',
    'expo-font',
    'expo-localization',
    // These plugins fail without the Google services files.
    ...(hasFirebase ? ['@react-native-firebase/app', '@react-native-firebase/crashlytics'] : []),
  ];
}

module.exports = function createAppConfig() {
  assertSecureApiUrl(process.env);
  const googleMapsKey = process.env.GOOGLE_MAPS_ANDROID_API_KEY || undefined;
  const androidServicesFile = process.env.GOOGLE_SERVICES_JSON || undefined;
  const iosServicesFile = process.env.GOOGLE_SERVICE_INFO_PLIST || undefined;
  const easProjectId = process.env.EAS_PROJECT_ID;

  return withAsyncStorageSize({
    name: 'Amberline Driver',
    slug: 'amberline-driver',
    scheme: 'amberline',
    version,
    platforms: ['android', 'ios'],
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: APPLICATION_ID,
      supportsTablet: true,
      googleServicesFile: iosServicesFile,
    },
    android: {
      package: APPLICATION_ID,
      adaptiveIcon: {
        foregroundImage: './assets/adaptive-icon.png',
        backgroundColor: BACKGROUND_COLOR,
      },
      // A restored copy of the queue would have no key to decrypt it.
      allowBackup: false,
      // Location events are persisted jobs, and the first one crashes without the boot permission.
      permissions: [
        'android.permission.POST_NOTIFICATIONS',
        'android.permission.RECEIVE_BOOT_COMPLETED',
      ],
      // Libraries declare these. The app uses none, and Google Play asks for a justification.
      blockedPermissions: [
        'android.permission.FOREGROUND_SERVICE_DATA_SYNC',
        'android.permission.SCHEDULE_EXACT_ALARM',
        'android.permission.USE_FULL_SCREEN_INTENT',
      ],
      googleServicesFile: androidServicesFile,
    },
    plugins: getPlugins({
      googleMapsKey,
      hasFirebase: Boolean(androidServicesFile || iosServicesFile),
    }),
    extra: {
      hasGoogleMapsKey: Boolean(googleMapsKey),
      ...(easProjectId && { eas: { projectId: easProjectId } }),
    },
  });
};
