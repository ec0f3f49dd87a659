/** @import { TicketPage, TicketPatch } from '../../../src/services/apiTypes' */
import { apiClient } from './apiClient';

/** @returns {Promise<TicketPage>} */
export const listTickets = (params, signal) => apiClient.get('/tickets', { params, signal });

/** @param {TicketPatch & { id: string }} request */
export const updateTicket = ({ id, status }) => apiClient.patch(`/tickets/${id}`, { status });

export const getAttachmentUrl = (id) => apiClient.getUri({ url: `/tickets/${id}/attachment` });
