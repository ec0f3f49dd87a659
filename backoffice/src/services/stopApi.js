/** @import { SavedStopList, SavedStopRequest } from '../../../src/services/apiTypes' */
import { apiClient } from './apiClient';

/** @returns {Promise<SavedStopList>} */
export const listStops = () => apiClient.get('/stops');

/** @param {SavedStopRequest & { id?: string }} request Without `id`, the stop is created. */
export const saveStop = ({ id, ...stop }) =>
  id ? apiClient.put(`/stops/${id}`, stop) : apiClient.post('/stops', stop);

export const deleteStop = (id) => apiClient.delete(`/stops/${id}`);
