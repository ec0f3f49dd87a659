import { useMutation } from '@tanstack/react-query';

import { listTickets, updateTicket } from '../services/ticketApi';
import { usePagedQuery } from './usePagedQuery';

export function useTicketList(params) {
  return usePagedQuery({ itemsKey: 'tickets', params, fetchPage: listTickets });
}

export function useUpdateTicket() {
  return useMutation({ mutationFn: updateTicket });
}
