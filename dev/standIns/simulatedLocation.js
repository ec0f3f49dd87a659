const STATE_BY_PERMISSION = {
  undetermined: ['undetermined', 'undetermined', false],
  denied: ['denied', 'denied', false],
  foregroundOnly: ['granted', 'denied', true],
  approximate: ['granted', 'granted', false],
  always: ['granted', 'granted', true],
};
const APPROXIMATE_ACCURACY_M = 2000;

/**
 * Stands in for the location adapter. As on a phone, updates end when GPS or the permission is
 * switched off, and resume only when the app starts them again.
 */
export function createSimulatedLocation({ store, simulatedProcess, platform }) {
  let taskHandler = null;

  function getState() {
    const { locationPermission, isGpsEnabled } = store.getState();
    const [foregroundPermission, backgroundPermission, isPrecise] =
      STATE_BY_PERMISSION[locationPermission];
    return { foregroundPermission, backgroundPermission, isPrecise, isGpsEnabled };
  }

  function canDeliverFixes() {
    const { foregroundPermission, isGpsEnabled } = getState();
    return foregroundPermission === 'granted' && isGpsEnabled;
  }

  function requestPermissions() {
    const { locationPermission } = store.getState();
    if (locationPermission === 'undetermined') store.setState({ locationPermission: 'always' });
  }

  function startUpdates() {
    if (platform === 'android' && !store.getState().isForeground) {
      throw new Error('The foreground service cannot be started from the background');
    }
    if (getState().foregroundPermission !== 'granted') throw new Error('Location is not permitted');
    store.setState({ isTracking: canDeliverFixes() });
  }

  async function emitFixes(fixes) {
    const { isTracking, locationPermission } = store.getState();
    if (!isTracking || !simulatedProcess.isAlive()) return;
    if (!taskHandler) throw new Error('The location task is not defined');
    await taskHandler(
      fixes.map((fix) => ({
        speedMps: null,
        heading: null,
        ...fix,
        ...(locationPermission === 'approximate' && { accuracyM: APPROXIMATE_ACCURACY_M }),
      })),
    );
  }

  store.subscribe(({ isTracking }) => {
    if (isTracking && !canDeliverFixes()) store.setState({ isTracking: false });
  });

  const adapter = {
    ...simulatedProcess.toNativeModule({
      getState,
      requestPermissions,
      hasStartedUpdates: () => store.getState().isTracking,
      startUpdates,
      stopUpdates: () => store.setState({ isTracking: false }),
    }),
    defineTask(handler) {
      taskHandler = handler;
    },
  };
  return { adapter, emitFixes };
}
