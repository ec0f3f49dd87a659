import { personOutline, removeCircleOutline } from 'ionicons/icons';
import { useState } from 'react';

import { useAllDrivers } from '../../hooks/useDrivers';
import { describeVehicle } from '../../utils/driverText';
import { searchItems } from '../../utils/searchText';
import SearchSelect from '../common/SearchSelect';

const getSearchText = ({ name, plate, phone }) => `${name} ${plate} ${phone}`;
const getDisplayText = (driver) => driver?.name ?? '';

function getNotes({ isPending, isError }, matchCount, searchText) {
  if (isPending) return ['Loading drivers…'];
  if (isError && matchCount === 0) return ['Couldn’t load the drivers. Check your connection.'];
  if (matchCount > 0) return [];
  return [searchText ? 'No driver matches.' : 'No active drivers. Approve one under Drivers.'];
}

/** Chooses a driver. With `emptyLabel`, the list also offers to choose nobody. */
export default function DriverSelect({ emptyLabel, includesInactive, ...props }) {
  const [searchText, setSearchText] = useState('');
  const driversQuery = useAllDrivers();
  const drivers = (driversQuery.data ?? []).filter(
    ({ status }) => includesInactive || status === 'active',
  );
  const matches = searchItems(drivers, searchText, getSearchText);
  const options = matches.map((driver) => ({
    key: driver.id,
    value: driver,
    icon: personOutline,
    title: driver.name,
    detail: describeVehicle(driver),
  }));
  if (emptyLabel && !searchText) {
    options.unshift({ key: 'none', value: null, icon: removeCircleOutline, title: emptyLabel });
  }

  return (
    <SearchSelect
      placeholder={emptyLabel ?? 'Name, plate or phone'}
      getDisplayText={getDisplayText}
      onSearch={setSearchText}
      options={options}
      notes={getNotes(driversQuery, matches.length, searchText)}
      {...props}
    />
  );
}
