import { useStore } from 'zustand';

import { useServices } from '../context/ServicesContext';

/**
 * Subscribes to `services[serviceName].store`. The optional `selector` must return a primitive or
 * a value that the store holds, because a new object on each call re-renders without end.
 */
export default function useServiceStore(serviceName, selector) {
  return useStore(useServices()[serviceName].store, selector);
}
