import Badge from '../common/Badge';
import { TRIP_STATUSES } from './tripStatuses';

export default function TripStatusBadge({ status }) {
  return <Badge {...TRIP_STATUSES[status]} />;
}
