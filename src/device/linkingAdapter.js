import { Linking, Platform } from 'react-native';

/** iOS lets an app open only its own page of Settings. */
function openSystemSettings(androidAction) {
  return Platform.OS === 'android' ? Linking.sendIntent(androidAction) : Linking.openSettings();
}

export const linkingAdapter = {
  // `canOpenURL` is false for any scheme that the manifest does not declare, so it is not asked.
  openUrl: (url) => Linking.openURL(url),
  openAppSettings: () => Linking.openSettings(),
  openLocationSettings: () => openSystemSettings('android.settings.LOCATION_SOURCE_SETTINGS'),
  openBatterySettings: () =>
    openSystemSettings('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
};
