/** @import { DispatchConfig } from '../../../src/services/apiTypes' */
import { apiClient } from './apiClient';

/** @returns {Promise<DispatchConfig>} */
export const getConfig = () => apiClient.get('/config');
