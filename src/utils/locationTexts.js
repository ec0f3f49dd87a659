import { Platform } from 'react-native';

/** The system's own name for background location permission. */
export const ALWAYS_OPTION = Platform.OS === 'ios' ? '“Always”' : '“Allow all the time”';

export const LOCATION_ISSUE_TEXTS = {
  undetermined: {
    title: 'Allow location to start trips',
    body: 'It’s only used while a trip is running.',
  },
  denied: {
    title: 'Location is needed to start trips',
    body: `Choose ${ALWAYS_OPTION}. It’s only used while a trip is running.`,
  },
  foregroundOnly: {
    title: 'Background location is needed',
    body: `Choose ${ALWAYS_OPTION}, so tracking continues with the screen off.`,
  },
  approximate: {
    title: 'Precise location is needed',
    body: 'Turn on precise location, so your route and distance are right.',
  },
  gpsOff: {
    title: 'GPS is off',
    body: 'Turn on your phone’s location services to start and track trips.',
  },
};
