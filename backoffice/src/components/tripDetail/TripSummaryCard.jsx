import { chatboxEllipsesOutline } from 'ionicons/icons';

import { formatDistance } from '../../../../src/utils/formatDistance';
import { formatDuration } from '../../../../src/utils/formatDuration';
import { getRouteLengthM } from '../../../../src/utils/routeProgress';
import { hasEnded } from '../../../../src/utils/tripSelectors';
import { useTimeFormat } from '../../context/TimeFormatContext';
import { useNow } from '../../hooks/useNow';
import { describeProgress, getPlannedRoute } from '../../utils/tripText';
import Icon from '../common/Icon';
import StatRow from '../common/StatRow';
import TripFacts from './TripFacts';
import TripStops from './TripStops';

function getStats(trip) {
  const stats = [{ label: 'Passengers', value: trip.passengerCount }];
  if (hasEnded(trip) && trip.startedAt) {
    stats.push(
      { label: 'Distance', value: formatDistance(trip.distanceM) },
      { label: 'Duration', value: formatDuration(trip.durationS) },
    );
  } else if (trip.plannedPolyline) {
    const lengthM = getRouteLengthM(getPlannedRoute(trip));
    stats.push({ label: 'Planned route', value: formatDistance(lengthM) });
  }
  return stats;
}

export default function TripSummaryCard({ trip, vehicle }) {
  const { formatDate, formatTime, formatZoneLabel } = useTimeFormat();
  const progress = describeProgress(trip, vehicle, useNow());

  return (
    <section aria-label="Summary" className="card space-y-4 p-5">
      <div>
        <p className="text-caption text-textSecondary">
          Pickup {formatDate(trip.scheduledAt)} · {formatZoneLabel(trip.scheduledAt)}
        </p>
        <div className="flex flex-wrap items-baseline justify-between gap-x-3">
          <p className="text-display">{formatTime(trip.scheduledAt)}</p>
          {!hasEnded(trip) && (
            <p className={progress.isProblem ? 'text-danger' : 'text-textSecondary'}>
              {progress.text}
            </p>
          )}
        </div>
      </div>
      <TripStops pickup={trip.pickup} dropoff={trip.dropoff} />
      <StatRow stats={getStats(trip)} className="border-t pt-4" />
      {trip.notes && (
        <p className="flex gap-3 rounded-input border bg-surfaceRaised p-3.5">
          <Icon icon={chatboxEllipsesOutline} className="size-5 text-accent" />
          <span className="min-w-0 whitespace-pre-line">{trip.notes}</span>
        </p>
      )}
      <TripFacts trip={trip} />
    </section>
  );
}
