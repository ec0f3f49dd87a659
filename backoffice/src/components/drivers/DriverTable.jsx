import DataTable from '../common/DataTable';
import DriverRow from './DriverRow';

const COLUMNS = [
  { title: 'Driver' },
  { title: 'Phone', className: 'w-36 xl:w-48' },
  { title: 'Vehicle', className: 'w-24 xl:w-40' },
  { title: 'Status', className: 'w-32 xl:w-40' },
  { title: 'Actions', className: 'w-[232px]', isTitleHidden: true },
];

export default function DriverTable({ drivers, footer, onEdit, onSuspend }) {
  return (
    <DataTable label="Drivers" columns={COLUMNS} footer={footer}>
      {drivers.map((driver) => (
        <DriverRow key={driver.id} driver={driver} onEdit={onEdit} onSuspend={onSuspend} />
      ))}
    </DataTable>
  );
}
