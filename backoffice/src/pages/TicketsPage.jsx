import { helpBuoyOutline } from 'ionicons/icons';
import { useState } from 'react';

import ChipGroup from '../components/common/ChipGroup';
import EmptyState from '../components/common/EmptyState';
import QueryBoundary from '../components/common/QueryBoundary';
import ShowMoreButton from '../components/common/ShowMoreButton';
import Page from '../components/layout/Page';
import StaleBadge from '../components/layout/StaleBadge';
import TicketInbox from '../components/tickets/TicketInbox';
import { useTicketList } from '../hooks/useTickets';

const STATUS_OPTIONS = [
  { value: 'open', label: 'Open' },
  { value: 'closed', label: 'Closed' },
];

export default function TicketsPage() {
  const [status, setStatus] = useState('open');
  const ticketList = useTicketList({ status });

  function renderTickets(tickets) {
    if (tickets.length === 0) {
      return (
        <EmptyState
          icon={helpBuoyOutline}
          title={`No ${status} tickets`}
          message="Messages that drivers send from Contact support arrive here."
        />
      );
    }
    return <TicketInbox tickets={tickets} footer={<ShowMoreButton query={ticketList} />} />;
  }

  return (
    <Page
      title="Tickets"
      badge={<StaleBadge query={ticketList} />}
      actions={
        <ChipGroup label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      }
    >
      <QueryBoundary query={ticketList} subject="the tickets">
        {renderTickets}
      </QueryBoundary>
    </Page>
  );
}
