/** @import { AddressMatchList } from '../../../src/services/apiTypes' */
import { apiClient } from './apiClient';

/** @returns {Promise<AddressMatchList>} */
export const searchAddresses = (text, signal) =>
  apiClient.get('/geocode/search', { params: { q: text }, signal });
