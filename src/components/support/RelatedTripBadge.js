import useFormats from '../../hooks/useFormats';
import useTripById from '../../hooks/useTripById';
import { getStopName } from '../../utils/tripSelectors';
import Badge from '../Badge';

export default function RelatedTripBadge({ tripId }) {
  const { trip } = useTripById(tripId);
  const { formatTime } = useFormats();
  const label = trip
    ? `Trip at ${formatTime(trip.startedAt ?? trip.scheduledAt)} to ${getStopName(trip.dropoff)}`
    : 'About the trip you opened';
  return <Badge label={label} tone="info" icon="bus-outline" className="self-start" />;
}
