import { getStopName } from '../../../../src/utils/tripSelectors';

export default function TripStops({ pickup, dropoff }) {
  const stops = [
    { stop: pickup, label: 'Pickup', marker: 'rounded-full border-[3px] border-success' },
    { stop: dropoff, label: 'Drop-off', marker: 'rounded-[3px] bg-accent' },
  ];
  return (
    <ol>
      {stops.map(({ stop, label, marker }) => (
        <li key={label} className="group flex gap-3">
          <div className="flex flex-col items-center gap-1 pt-[5px]">
            <span role="img" aria-label={label} className={`size-3 shrink-0 ${marker}`} />
            <span className="w-0.5 flex-1 bg-white/15 group-last:hidden" />
          </div>
          <div className="min-w-0 group-first:pb-3">
            <p className="text-emphasis">{getStopName(stop)}</p>
            {stop.label && <p className="text-caption text-textSecondary">{stop.address}</p>}
          </div>
        </li>
      ))}
    </ol>
  );
}
