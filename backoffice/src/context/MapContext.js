import { createContext, useContext } from 'react';

export const MapContext = createContext(null);

/** The Leaflet map of the enclosing MapView. */
export const useMap = () => useContext(MapContext);
