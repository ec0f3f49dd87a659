import { add, locationOutline } from 'ionicons/icons';
import { useState } from 'react';

import Button from '../components/common/Button';
import EmptyState from '../components/common/EmptyState';
import QueryBoundary from '../components/common/QueryBoundary';
import Page from '../components/layout/Page';
import StaleBadge from '../components/layout/StaleBadge';
import DeleteStopDialog from '../components/stops/DeleteStopDialog';
import StopDialog from '../components/stops/StopDialog';
import StopDirectory from '../components/stops/StopDirectory';
import { useSavedStops } from '../hooks/useStops';

export default function StopsPage() {
  const savedStops = useSavedStops();
  const [dialog, setDialog] = useState(null);
  const closeDialog = () => setDialog(null);

  function renderStops(stops) {
    if (stops.length === 0) {
      return (
        <EmptyState
          icon={locationOutline}
          title="No saved stops yet"
          message="Save the places you serve often with New stop. Then pick them by name in a trip or a CSV file."
        />
      );
    }
    return (
      <StopDirectory
        stops={stops}
        onEdit={(stop) => setDialog({ kind: 'edit', stop })}
        onDelete={(stop) => setDialog({ kind: 'delete', stop })}
      />
    );
  }

  return (
    <Page
      title="Stops"
      badge={<StaleBadge query={savedStops} />}
      actions={
        <Button variant="primary" icon={add} onClick={() => setDialog({ kind: 'edit' })}>
          New stop
        </Button>
      }
    >
      <QueryBoundary query={savedStops} subject="the stops">
        {renderStops}
      </QueryBoundary>
      {dialog?.kind === 'edit' && <StopDialog stop={dialog.stop} onClose={closeDialog} />}
      {dialog?.kind === 'delete' && <DeleteStopDialog stop={dialog.stop} onClose={closeDialog} />}
    </Page>
  );
}
