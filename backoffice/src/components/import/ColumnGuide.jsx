import { downloadOutline } from 'ionicons/icons';

import { useTimeFormat } from '../../context/TimeFormatContext';
import Button from '../common/Button';

const TEMPLATE_URL = `${import.meta.env.BASE_URL}amberline-trips-template.csv`;

export default function ColumnGuide() {
  const { formatZoneLabel } = useTimeFormat();
  const columns = [
    ['date', 'Year first, such as 2027-03-24.'],
    ['time', `14:30 or 2:30 PM. Time zone: ${formatZoneLabel()}.`],
    [
      'pickup, dropoff',
      'A saved stop’s name, or an address. You can locate new stops in the preview.',
    ],
    ['passengers', 'A whole number.'],
    [
      'reference',
      'Optional. Your booking number. A row whose reference already exists is skipped.',
    ],
    ['driver', 'Optional. A phone number or plate.'],
    ['notes', 'Optional. Shown to the driver.'],
    [
      'pickup_lat, pickup_lng',
      'Optional. The position of an address. Likewise dropoff_lat and dropoff_lng.',
    ],
  ];

  return (
    <section
      aria-label="Columns"
      className="card w-80 shrink-0 space-y-4 overflow-y-auto p-5 xl:w-[420px]"
    >
      <div className="flex items-center justify-between gap-3">
        <h2 className="section-label">Columns</h2>
        <Button as="a" href={TEMPLATE_URL} download size="small" icon={downloadOutline}>
          Download template
        </Button>
      </div>
      <dl className="divide-y text-[14px]">
        {columns.map(([name, description]) => (
          <div key={name} className="py-2.5">
            <dt className="font-medium text-accent">{name}</dt>
            <dd className="text-textSecondary">{description}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}
