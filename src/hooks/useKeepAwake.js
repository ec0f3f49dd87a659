import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { useServices } from '../context/ServicesContext';
import { useSession } from '../context/SessionContext';

/** Keeps the screen on while the caller is visible. A covered or locked screen stays mounted. */
export default function useKeepAwake() {
  const { keepAwake, crashReporter } = useServices().device;
  const { isUnlocked } = useSession();
  const isVisible = useIsFocused() && isUnlocked;

  useEffect(() => {
    if (!isVisible) return undefined;
    keepAwake.activate().catch(crashReporter.recordError);
    return () => {
      keepAwake.deactivate().catch(crashReporter.recordError);
    };
  }, [isVisible, keepAwake, crashReporter]);
}
