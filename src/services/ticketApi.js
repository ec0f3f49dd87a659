/** @import { SupportTicket, TicketRequest } from './apiTypes' */

const UPLOAD_TIMEOUT_MS = 60_000;

export function createTicketApi(sendRequest) {
  return {
    /** @type {(ticket: TicketRequest) => Promise<SupportTicket>} */
    createTicket: (ticket) =>
      sendRequest({ method: 'post', url: '/tickets', data: ticket, responseField: 'subject' }),

    /**
     * @param {string} ticketId
     * @param {{ mimeType: string, readBytes: () => Promise<ArrayBuffer> }} photo
     * @returns {Promise<void>}
     */
    uploadAttachment: async (ticketId, photo) =>
      sendRequest({
        method: 'put',
        url: `/tickets/${ticketId}/attachment`,
        headers: { 'Content-Type': photo.mimeType },
        data: await photo.readBytes(),
        timeout: UPLOAD_TIMEOUT_MS,
      }),
  };
}
