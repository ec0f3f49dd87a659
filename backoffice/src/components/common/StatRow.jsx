import { clsx } from 'clsx';

/** Figures side by side. `stats` are `{ label, value }`. */
export default function StatRow({ stats, className }) {
  return (
    <dl className={clsx('flex divide-x', className)}>
      {stats.map(({ label, value }) => (
        <div key={label} className="flex flex-1 flex-col-reverse items-center px-1">
          <dt className="whitespace-nowrap text-caption text-textSecondary">{label}</dt>
          <dd className="whitespace-nowrap text-figure">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
