import useFormats from '../../hooks/useFormats';
import { useTripProgress } from '../../hooks/useTripProgress';
import { formatElapsedTime } from '../../utils/formatDuration';
import StatRow from '../StatRow';
import ElapsedTime from './ElapsedTime';
import RouteProgressBar from './RouteProgressBar';

export default function ActiveTripStats({ trip }) {
  const { formatDistance } = useFormats();
  const { drivenM, progress } = useTripProgress(trip);
  const stats = [
    {
      label: 'Elapsed',
      value: <ElapsedTime startedAt={trip.startedAt} format={formatElapsedTime} />,
    },
    { label: 'Driven', value: formatDistance(drivenM) },
    ...(progress ? [{ label: 'To go', value: formatDistance(progress.remainingM) }] : []),
  ];
  return (
    <>
      {progress && <RouteProgressBar fraction={progress.fraction} />}
      <StatRow stats={stats} />
    </>
  );
}
