import { useTimeFormat } from '../../context/TimeFormatContext';

export default function TripFacts({ trip }) {
  const { formatDateTime } = useTimeFormat();
  const facts = [
    ['Reference', trip.reference],
    ['Started', trip.startedAt && formatDateTime(trip.startedAt)],
    ['Completed', trip.completedAt && formatDateTime(trip.completedAt)],
    ['Cancelled', trip.cancelledAt && formatDateTime(trip.cancelledAt)],
    ['Reason', trip.cancelReason],
  ].filter(([, value]) => value);

  if (facts.length === 0) return null;
  return (
    <dl className="space-y-2 border-t pt-4 text-[14px]">
      {facts.map(([label, value]) => (
        <div key={label} className="flex justify-between gap-6">
          <dt className="shrink-0 text-textSecondary">{label}</dt>
          <dd className="min-w-0 text-right">{value}</dd>
        </div>
      ))}
    </dl>
  );
}
