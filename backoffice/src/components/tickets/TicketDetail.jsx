import { busOutline, checkmark } from 'ionicons/icons';
import { toast } from 'react-hot-toast/headless';
import { Link } from 'react-router';

import { useTimeFormat } from '../../context/TimeFormatContext';
import { useUpdateTicket } from '../../hooks/useTickets';
import { showErrorToast } from '../../utils/errorMessage';
import Button from '../common/Button';
import DriverIdentity from '../drivers/DriverIdentity';
import TicketPhoto from './TicketPhoto';

export default function TicketDetail({ ticket }) {
  const { formatDateTime } = useTimeFormat();
  const updateTicket = useUpdateTicket();
  const isOpen = ticket.status === 'open';

  function toggleStatus() {
    updateTicket
      .mutateAsync({ id: ticket.id, status: isOpen ? 'closed' : 'open' })
      .then(() => toast.success(isOpen ? 'Ticket closed' : 'Ticket reopened'), showErrorToast);
  }

  return (
    <article
      aria-label={ticket.subject}
      className="card min-w-0 flex-1 space-y-5 overflow-y-auto p-6"
    >
      <header className="flex items-start justify-between gap-4">
        <div className="min-w-0">
          <h2 className="text-figure">{ticket.subject}</h2>
          <p className="text-caption text-textSecondary">{formatDateTime(ticket.createdAt)}</p>
        </div>
        <Button
          variant={isOpen ? 'primary' : 'secondary'}
          icon={isOpen ? checkmark : undefined}
          isBusy={updateTicket.isPending}
          onClick={toggleStatus}
        >
          {isOpen ? 'Close ticket' : 'Reopen'}
        </Button>
      </header>
      <div className="flex flex-wrap items-center justify-between gap-3 border-y py-4">
        <DriverIdentity driver={ticket.driver} />
        {ticket.tripId && (
          <Button as={Link} to={`/trips/${ticket.tripId}`} size="small" icon={busOutline}>
            Open trip
          </Button>
        )}
      </div>
      <p className="max-w-prose whitespace-pre-line text-[16px] leading-6">{ticket.message}</p>
      {ticket.hasAttachment && <TicketPhoto ticketId={ticket.id} />}
    </article>
  );
}
