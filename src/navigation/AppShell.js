import { NavigationContainer } from '@react-navigation/native';
import { Portal } from 'react-native-paper';
import ConflictDialog from '../components/shell/ConflictDialog';
import ToastHost from '../components/shell/ToastHost';
import useAlertToasts from '../hooks/useAlertToasts';
import usePressedNotification from '../hooks/usePressedNotification';
import { navigationTheme } from '../styles/theme';
import PinLock from './PinLock';
import RootNavigator from './RootNavigator';

/** The hooks navigate, so they need a component inside NavigationContainer. */
function AlertListeners() {
  useAlertToasts();
  usePressedNotification();
  return null;
}

export default function AppShell() {
  return (
    <PinLock>
      <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
        {/* Dialogs render into the nearest host, so this one keeps them under the lock. */}
        <Portal.Host>
          <RootNavigator />
          <ConflictDialog />
        </Portal.Host>
        <ToastHost />
        <AlertListeners />
      </NavigationContainer>
    </PinLock>
  );
}
