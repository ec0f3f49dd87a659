import { useNavigation } from '@react-navigation/native';

import { useServices } from '../context/ServicesContext';
import useAsyncAction from './useAsyncAction';

/** Returns the `{ actionLabel, onAction }` that resolves each `locationIssue`. */
export default function useLocationRemedies() {
  const navigation = useNavigation();
  const { readiness } = useServices();
  const [openAppSettings] = useAsyncAction(readiness.openAppSettings);
  const [openLocationSettings] = useAsyncAction(readiness.openLocationSettings);
  const appSettingsRemedy = { actionLabel: 'Open settings', onAction: openAppSettings };

  return {
    undetermined: {
      actionLabel: 'Set up location',
      onAction: () => navigation.navigate('LocationDisclosure'),
    },
    denied: appSettingsRemedy,
    foregroundOnly: appSettingsRemedy,
    approximate: appSettingsRemedy,
    gpsOff: { actionLabel: 'Open settings', onAction: openLocationSettings },
  };
}
