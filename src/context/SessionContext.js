import { createContext, useContext, useMemo } from 'react';
import { useStore } from 'zustand';

import { useServices } from './ServicesContext';

const SessionContext = createContext(null);

export function SessionProvider({ children }) {
  const { session } = useServices();
  const state = useStore(session.store);
  const value = useMemo(() => ({ ...state, isUnlocked: state.status === 'unlocked' }), [state]);
  return <SessionContext value={value}>{children}</SessionContext>;
}

/** Returns the session store's state, plus `isUnlocked`. */
export function useSession() {
  return useContext(SessionContext);
}
