import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const EXPO_CLI = require.resolve('expo/bin/cli');
const RELEASE_SETTINGS = {
  EAS_BUILD_PROFILE: 'production',
  EXPO_PUBLIC_API_URL: 'https://api.example.com',
};

function readConfig(type, settings) {
  const output = execFileSync(process.execPath, [EXPO_CLI, 'config', '--type', type, '--json'], {
    cwd: join(__dirname, '..'),
    env: { PATH: process.env.PATH, EXPO_OFFLINE: '1', EXPO_NO_DOTENV: '1', ...settings },
    stdio: 'pipe',
  });
  return JSON.parse(output);
}

const config = readConfig('introspect', {
  ...RELEASE_SETTINGS,
  GOOGLE_MAPS_ANDROID_API_KEY: 'key',
});
const { android, ios } = config._internal.modResults;
const { manifest } = android.manifest;

function getPermissions(isBlocked) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
}

function getMetadata(name) {
  return manifest.application[0]['meta-data'].find((item) => item.$['android:name'] === name)?.$;
}

function getGradleProperty(key) {
  return android.gradleProperties.find((property) => property.key === key)?.value;
}

describe('Android', () => {
  test.each([
    'ACCESS_FINE_LOCATION',
    'ACCESS_BACKGROUND_LOCATION',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
  ])('it requests %s', (permission) => {
    expect(getPermissions(false)).toContain(permission);
  });

  test.each([
    'FOREGROUND_SERVICE_DATA_SYNC',
    'RECORD_AUDIO',
    'SCHEDULE_EXACT_ALARM',
    'USE_FULL_SCREEN_INTENT',
  ])('it blocks %s', (permission) => {
    expect(getPermissions(true)).toContain(permission);
  });

  test('backups are off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('the location service has the icon that alerts also use', () => {
    expect(getMetadata('expo.modules.location.foreground_service_icon')).toMatchObject({
      'android:resource': '@drawable/location_foreground_service_icon',
    });
  });

  test('the maps key reaches the manifest, and the app knows of it', () => {
    expect(getMetadata('com.google.android.geo.API_KEY')['android:value']).toBe('key');
    expect(config.extra.hasGoogleMapsKey).toBe(true);
  });

  test('the size of AsyncStorage is raised', () => {
    expect(getGradleProperty('AsyncStorage_db_size_in_MB')).toBe('64');
  });

  test("Gradle finds Notifee's library", () => {
    expect(getGradleProperty('android.extraMavenRepos')).toMatch(/notifee.+android.+libs/);
  });
});

describe('iOS', () => {
  test.each(['location', 'processing'])('it has the background mode %s', (mode) => {
    expect(ios.infoPlist.UIBackgroundModes).toContain(mode);
  });

  test.each([
    ['NSLocationWhenInUseUsageDescription', /dispatch during a trip/],
    ['NSLocationAlwaysAndWhenInUseUsageDescription', /while the phone is locked/],
    ['NSCameraUsageDescription', /support message/],
    ['NSPhotoLibraryUsageDescription', /support message/],
  ])('%s is specific', (key, pattern) => {
    expect(ios.infoPlist[key]).toMatch(pattern);
  });

  test('frameworks are dynamic, as Firebase needs', () => {
    expect(ios.podfileProperties['ios.useFrameworks']).toBe('dynamic');
  });
});

test('the Firebase plugins are added only with a Google services file', () => {
  const firebaseConfig = readConfig('public', { GOOGLE_SERVICES_JSON: './google-services.json' });

  expect(firebaseConfig.plugins).toContain('@react-native-firebase/crashlytics');
  expect(config.plugins).not.toContain('@react-native-firebase/crashlytics');
});

test('a release configuration without https fails', () => {
  const settings = { ...RELEASE_SETTINGS, EXPO_PUBLIC_API_URL: 'http://api.example.com' };

  expect(() => readConfig('public', settings)).toThrow(/must be an https URL/);
});
