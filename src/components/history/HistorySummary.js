import useFormats from '../../hooks/useFormats';
import { formatDuration } from '../../utils/formatDuration';
import { getDayCount } from '../../utils/historyRange';
import Card from '../Card';
import StatRow from '../StatRow';
import DistanceChart from './DistanceChart';

export default function HistorySummary({ range, totals, dailyTotals }) {
  const { formatDistance } = useFormats();
  const stats = [
    {
      label: totals.tripCount === 1 ? 'Trip' : 'Trips',
      value: totals.tripCount.toLocaleString('en-US'),
    },
    { label: 'Distance', value: formatDistance(totals.distanceM) },
    { label: 'Driving', value: formatDuration(totals.durationS) },
  ];
  return (
    <Card className="gap-4 p-4" testID="history-summary">
      <StatRow stats={stats} className="-mx-3" />
      {getDayCount(range) > 1 && <DistanceChart range={range} dailyTotals={dailyTotals} />}
    </Card>
  );
}
