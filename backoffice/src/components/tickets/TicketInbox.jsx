import { clsx } from 'clsx';
import { imageOutline } from 'ionicons/icons';
import { useState } from 'react';

import { useTimeFormat } from '../../context/TimeFormatContext';
import { getDriverName } from '../../utils/driverText';
import Icon from '../common/Icon';
import TicketDetail from './TicketDetail';

export default function TicketInbox({ tickets, footer }) {
  const { formatShortDateTime } = useTimeFormat();
  // Kept in state from the start, so that a newly arrived ticket does not replace the one being read.
  const [selectedId, setSelectedId] = useState(tickets[0].id);
  const selectedTicket = tickets.find(({ id }) => id === selectedId) ?? tickets[0];
  if (selectedTicket.id !== selectedId) setSelectedId(selectedTicket.id);

  return (
    <div className="flex min-h-0 flex-1 gap-4">
      <div className="card w-80 shrink-0 overflow-y-auto xl:w-[420px]">
        <ul aria-label="Tickets" className="divide-y">
          {tickets.map((ticket) => (
            <li key={ticket.id}>
              <button
                type="button"
                aria-current={ticket === selectedTicket}
                className={clsx(
                  'block w-full px-5 py-3.5 text-left -outline-offset-4',
                  ticket === selectedTicket ? 'selected-row' : 'hover:bg-white/[0.03]',
                )}
                onClick={() => setSelectedId(ticket.id)}
              >
                <span className="flex justify-between gap-3 text-caption text-textSecondary">
                  <span className="truncate">{getDriverName(ticket.driver)}</span>
                  <span className="shrink-0">{formatShortDateTime(ticket.createdAt)}</span>
                </span>
                <span className="mt-0.5 flex items-center gap-2 font-medium">
                  <span className="truncate">{ticket.subject}</span>
                  {ticket.hasAttachment && (
                    <Icon icon={imageOutline} className="size-4 text-accent" />
                  )}
                </span>
                <span className="block truncate text-[14px] text-textSecondary">
                  {ticket.message}
                </span>
              </button>
            </li>
          ))}
        </ul>
        {footer}
      </div>
      <TicketDetail key={selectedTicket.id} ticket={selectedTicket} />
    </div>
  );
}
