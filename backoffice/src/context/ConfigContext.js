import { createContext, useContext } from 'react';

export const ConfigContext = createContext(null);

/** The server's DispatchConfig, which SessionGate provides. */
export const useConfig = () => useContext(ConfigContext);
