import { useAllDrivers } from '../../hooks/useDrivers';
import { NOT_STARTED_FILTER, PERIODS } from '../../utils/tripFilters';
import ChipGroup from '../common/ChipGroup';
import DebouncedSearchInput from '../common/DebouncedSearchInput';
import Select from '../common/Select';
import DriverSelect from '../drivers/DriverSelect';
import { TRIP_STATUSES } from './tripStatuses';

const DATE_INPUTS = [
  { name: 'firstDate', label: 'From' },
  { name: 'lastDate', label: 'To' },
];

export default function TripFilterBar({ filters, onChange }) {
  const { data: drivers } = useAllDrivers();
  return (
    <div role="search" className="flex flex-col gap-3">
      <div className="flex gap-3">
        <DebouncedSearchInput
          label="Search trips"
          placeholder="Reference, stop or address"
          className="flex-1"
          value={filters.search}
          onChange={(search) => onChange({ search })}
        />
        <Select
          aria-label="Status"
          className="w-44"
          value={filters.status}
          onChange={(event) => onChange({ status: event.target.value })}
        >
          <option value="">Any status</option>
          <option value={NOT_STARTED_FILTER}>Not started</option>
          {Object.entries(TRIP_STATUSES).map(([status, { label }]) => (
            <option key={status} value={status}>
              {label}
            </option>
          ))}
        </Select>
        <div className="flex w-64">
          <DriverSelect
            aria-label="Driver"
            emptyLabel="Any driver"
            includesInactive
            value={drivers?.find(({ id }) => id === filters.driverId) ?? null}
            onChange={(driver) => onChange({ driverId: driver?.id })}
          />
        </div>
      </div>
      <div className="flex flex-wrap items-center gap-x-5 gap-y-3">
        <ChipGroup
          label="Period"
          options={PERIODS}
          value={filters.period}
          onChange={(period) => onChange({ period })}
        />
        {filters.period === 'custom' && (
          <div className="flex gap-3">
            {DATE_INPUTS.map(({ name, label }) => (
              <label
                key={name}
                className="flex items-center gap-2 whitespace-nowrap text-textSecondary"
              >
                {label}
                <input
                  type="date"
                  max="9999-12-31"
                  className="control min-h-9 w-40 py-1"
                  defaultValue={filters[name]}
                  onChange={(event) => onChange({ [name]: event.target.value })}
                />
              </label>
            ))}
          </div>
        )}
      </div>
    </div>
  );
}
