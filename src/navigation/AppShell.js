import { NavigationContainer } from '@react-navigation/native';

import ConflictDialog from '../components/shell/ConflictDialog';
import ToastHost from '../components/shell/ToastHost';
import { DialogProvider } from '../context/DialogContext';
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
        <DialogProvider>
          <RootNavigator />
          <ConflictDialog />
        </DialogProvider>
        <ToastHost />
        <AlertListeners />
      </NavigationContainer>
    </PinLock>
  );
}
