/** @import { AttentionList } from '../../../src/services/apiTypes' */
import { apiClient } from './apiClient';

/** @returns {Promise<AttentionList>} */
export const listAttentionItems = () => apiClient.get('/attention');

export const dismissAttentionItem = (id) => apiClient.post('/attention/dismissals', { id });
