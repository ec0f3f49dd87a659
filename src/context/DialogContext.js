import { createContext, useContext, useEffect, useState } from 'react';
import { Keyboard, View } from 'react-native';
import { Portal } from 'react-native-paper';

const DialogContext = createContext(null);

/** Hosts the dialogs of `children`, and hides `children` from screen readers while one is open. */
export function DialogProvider({ children }) {
  const [openCount, setOpenCount] = useState(0);
  const isCovered = openCount > 0;

  return (
    <DialogContext value={setOpenCount}>
      <Portal.Host>
        <View className="flex-1" aria-hidden={isCovered} inert={isCovered} collapsable={false}>
          {children}
        </View>
      </Portal.Host>
    </DialogContext>
  );
}

export function useDialogRegistration(isOpen) {
  const setOpenCount = useContext(DialogContext);

  useEffect(() => {
    if (!isOpen) return undefined;
    Keyboard.dismiss();
    setOpenCount((count) => count + 1);
    return () => setOpenCount((count) => count - 1);
  }, [isOpen, setOpenCount]);
}
