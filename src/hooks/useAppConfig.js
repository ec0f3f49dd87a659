import { useQuery } from '@tanstack/react-query';

import { useServices } from '../context/ServicesContext';
import useServiceStore from './useServiceStore';

/** Returns the stored AppConfig, and fetches it while the phone has none. */
export default function useAppConfig() {
  const services = useServices();
  const config = useServiceStore('config', (state) => state.config);
  const { isFetching, refetch } = useQuery({
    queryKey: ['config'],
    queryFn: async () => {
      await services.config.refresh();
      return services.config.store.getState().config;
    },
    enabled: config === null,
  });
  return { config, isFetching, refetch };
}
