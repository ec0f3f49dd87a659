import useFormats from '../../hooks/useFormats';
import useServiceStore from '../../hooks/useServiceStore';
import useToday from '../../hooks/useToday';
import { useCachedTrips } from '../../hooks/useTrips';
import { formatDistanceValue } from '../../utils/formatDistance';
import { getTodayCounts } from '../../utils/tripSelectors';
import Card from '../Card';
import StatRow from '../StatRow';

/** Includes the trip in progress. Re-renders only when the rounded figure changes. */
function DrivenDistance({ endedDistanceM, unit }) {
  return useServiceStore('tracking', ({ tripId, distanceM }) =>
    formatDistanceValue(endedDistanceM + (tripId ? distanceM : 0), unit),
  );
}

export default function TodayCounts() {
  const { distanceUnit } = useFormats();
  const counts = getTodayCounts(useCachedTrips(), useToday());
  const stats = [
    { label: 'Assigned', value: counts.assignedCount },
    { label: 'In progress', value: counts.inProgressCount },
    { label: 'Completed', value: counts.completedCount },
    {
      label: `${distanceUnit} driven`,
      value: <DrivenDistance endedDistanceM={counts.distanceM} unit={distanceUnit} />,
    },
  ];
  return (
    <Card className="px-0.5 py-4" testID="today-counts">
      <StatRow stats={stats} />
    </Card>
  );
}
