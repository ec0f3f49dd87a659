/** @import { SavedStopList, SavedStopRequest } from '../../../src/services/apiTypes' */
import { apiClient } from './apiClient';

/** @returns {Promise<SavedStopList>} */
export const listStops = () => apiClient.get('/stops');

/** @param {SavedStopRequest} request */
export const createStop = (request) => apiClient.post('/stops', request);

/** @param {SavedStopRequest & { id: string }} request */
export const replaceStop = ({ id, ...stop }) => apiClient.put(`/stops/${id}`, stop);

export const deleteStop = (id) => apiClient.delete(`/stops/${id}`);
