import PreviewTable from './PreviewTable';

const COLUMNS = [
  { title: 'Row', className: 'w-20' },
  { title: 'Column', className: 'w-32' },
  { title: 'Value', className: 'w-40 xl:w-60' },
  { title: 'Reason' },
];

function renderRow({ row, column, value, message }, index) {
  return (
    <tr key={index}>
      <td className="font-medium">{row || 'File'}</td>
      <td className="text-textSecondary">{column}</td>
      <td className="truncate">{value}</td>
      <td>{message}</td>
    </tr>
  );
}

export default function RowErrorTable({ title, errors }) {
  return <PreviewTable title={title} columns={COLUMNS} items={errors} renderRow={renderRow} />;
}
