import { peopleOutline } from 'ionicons/icons';
import { useState } from 'react';

import ChipGroup from '../components/common/ChipGroup';
import DebouncedSearchInput from '../components/common/DebouncedSearchInput';
import EmptyState from '../components/common/EmptyState';
import QueryBoundary from '../components/common/QueryBoundary';
import ShowMoreButton from '../components/common/ShowMoreButton';
import DriverTable from '../components/drivers/DriverTable';
import EditDriverDialog from '../components/drivers/EditDriverDialog';
import SuspendDriverDialog from '../components/drivers/SuspendDriverDialog';
import Page from '../components/layout/Page';
import StaleBadge from '../components/layout/StaleBadge';
import { useDriverList } from '../hooks/useDrivers';

const STATUS_OPTIONS = [
  { value: '', label: 'All' },
  { value: 'pending', label: 'Pending' },
  { value: 'active', label: 'Active' },
  { value: 'suspended', label: 'Suspended' },
];

export default function DriversPage() {
  const [status, setStatus] = useState('');
  const [searchText, setSearchText] = useState('');
  const [editedDriver, setEditedDriver] = useState(null);
  const [suspendedDriver, setSuspendedDriver] = useState(null);
  const driverList = useDriverList({ status: status || undefined, q: searchText || undefined });

  function renderDrivers(drivers) {
    if (drivers.length === 0) {
      const isFiltered = Boolean(status || searchText);
      return (
        <EmptyState
          icon={peopleOutline}
          title={isFiltered ? 'No drivers match' : 'No drivers yet'}
          message={
            isFiltered
              ? 'Try another search or status.'
              : 'Drivers register in the Amberline Driver app, then appear here for your approval.'
          }
        />
      );
    }
    return (
      <DriverTable
        drivers={drivers}
        footer={<ShowMoreButton query={driverList} />}
        onEdit={setEditedDriver}
        onSuspend={setSuspendedDriver}
      />
    );
  }

  return (
    <Page title="Drivers" badge={<StaleBadge query={driverList} />}>
      <div role="search" className="flex items-center gap-4">
        <DebouncedSearchInput
          label="Search drivers"
          placeholder="Name, plate or phone"
          className="flex-1"
          value={searchText}
          onChange={setSearchText}
        />
        <ChipGroup label="Status" options={STATUS_OPTIONS} value={status} onChange={setStatus} />
      </div>
      <div className="card flex min-h-0 flex-1 flex-col">
        <QueryBoundary query={driverList} subject="the drivers">
          {renderDrivers}
        </QueryBoundary>
      </div>
      {editedDriver && (
        <EditDriverDialog driver={editedDriver} onClose={() => setEditedDriver(null)} />
      )}
      {suspendedDriver && (
        <SuspendDriverDialog driver={suspendedDriver} onClose={() => setSuspendedDriver(null)} />
      )}
    </Page>
  );
}
