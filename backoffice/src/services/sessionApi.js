/** @import { Dispatcher, LoginRequest } from '../../../src/services/apiTypes' */
import { apiClient } from './apiClient';

/**
 * @param {LoginRequest} credentials
 * @returns {Promise<Dispatcher>}
 */
export const signIn = (credentials) => apiClient.post('/login', credentials);

export const signOut = () => apiClient.post('/logout');

/** @returns {Promise<Dispatcher>} */
export const getCurrentDispatcher = () => apiClient.get('/me');
