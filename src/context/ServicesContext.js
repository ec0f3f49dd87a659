import { createContext, useContext, useMemo } from 'react';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, MapView, children }) {
  const value = useMemo(() => ({ services, MapView }), [services, MapView]);
  return <ServicesContext value={value}>{children}</ServicesContext>;
}

export function useServices() {
  return useContext(ServicesContext).services;
}

/** Returns the map component that the entry point passed to `App`. */
export function useMapView() {
  return useContext(ServicesContext).MapView;
}
