import { useRef, useState } from 'react';

import { useServices } from '../context/ServicesContext';

/**
 * `sendTicket` creates the ticket and then uploads its photo. `status` is 'draft', 'sent', or
 * 'photoFailed' when only the upload failed.
 */
export default function useTicketSubmission(tripId) {
  const { api, createId } = useServices();
  const [status, setStatus] = useState('draft');
  const lastTicketRef = useRef(null);

  // A retry repeats the id, so that the server stores one ticket. Edited text needs a new id,
  // because the server would answer a known id with the old text.
  function prepareTicket(subject, message) {
    const lastTicket = lastTicketRef.current;
    if (lastTicket?.subject !== subject || lastTicket.message !== message) {
      lastTicketRef.current = { id: createId(), subject, message, tripId };
    }
    return lastTicketRef.current;
  }

  async function sendTicket({ subject, message, photo }) {
    setStatus('draft');
    const { id } = await api.tickets.createTicket(prepareTicket(subject.trim(), message.trim()));
    try {
      if (photo) await api.tickets.uploadAttachment(id, photo);
    } catch (error) {
      setStatus('photoFailed');
      throw error;
    }
    setStatus('sent');
  }

  return { sendTicket, status };
}
