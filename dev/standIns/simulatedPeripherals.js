import { PreconditionError } from '../../src/utils/preconditionError';
import { samplePhoto } from './samplePhoto';

/** Stands in for the adapters that only read a setting or record a call in `store`. */
export function createSimulatedPeripherals({ store, simulatedProcess }) {
  const { toNativeModule } = simulatedProcess;

  function openUrl(url) {
    if (!store.getState().canOpenLinks) throw new Error(`No app handles the URL "${url}"`);
    store.setState({ openedUrls: [...store.getState().openedUrls, url] });
  }

  function pickPhoto(source) {
    if (source === 'camera' && !store.getState().isCameraPermitted) {
      throw new PreconditionError('permission_denied', 'The camera permission is denied');
    }
    return samplePhoto;
  }

  function recordError(error) {
    store.setState({ recordedErrors: [...store.getState().recordedErrors, error] });
  }

  return {
    battery: toNativeModule({ isOptimized: () => store.getState().isBatteryOptimized }),
    linking: toNativeModule({
      openUrl,
      openAppSettings: () => openUrl('settings:app'),
      openLocationSettings: () => openUrl('settings:location'),
      openBatterySettings: () => openUrl('settings:battery'),
    }),
    keepAwake: toNativeModule({
      activate: () => store.setState({ isScreenKeptAwake: true }),
      deactivate: () => store.setState({ isScreenKeptAwake: false }),
    }),
    imagePicker: toNativeModule({ pickPhoto, erasePhotos() {} }),
    haptics: { success() {}, error() {}, selection() {} },
    splashScreen: { hide() {} },
    crashReporter: { recordError },
    locale: {
      uses24HourClock: () => store.getState().uses24HourClock,
      getTimeZone: () => Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  };
}
