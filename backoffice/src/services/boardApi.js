/** @import { Board, LatestLocationList } from '../../../src/services/apiTypes' */
import { apiClient } from './apiClient';

// Short, so that the board reports a dead connection within seconds.
const POLL_TIMEOUT_MS = 5000;

/** @returns {Promise<Board>} */
export const getBoard = () => apiClient.get('/board', { timeout: POLL_TIMEOUT_MS });

/** @returns {Promise<LatestLocationList>} */
export const listLatestLocations = () =>
  apiClient.get('/locations/latest', { timeout: POLL_TIMEOUT_MS });
