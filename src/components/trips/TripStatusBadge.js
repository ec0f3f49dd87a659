import Badge from '../Badge';

const BADGES = {
  new: { label: 'New', tone: 'accent', icon: 'sparkles' },
  assigned: { label: 'Assigned', tone: 'info' },
  accepted: { label: 'Accepted', tone: 'success', icon: 'checkmark' },
  in_progress: { label: 'In progress', tone: 'accent', icon: 'navigate' },
  completed: { label: 'Completed', tone: 'success', icon: 'checkmark' },
  cancelled: { label: 'Cancelled', tone: 'danger', icon: 'close' },
  waiting: { label: 'Waiting to sync', tone: 'accent', icon: 'cloud-upload-outline' },
  stalled: { label: 'Not synced', tone: 'danger', icon: 'alert-circle-outline' },
};

/** `status` is a trip's status, its delayed `syncState`, or 'new'. */
export default function TripStatusBadge({ status }) {
  return <Badge {...BADGES[status]} />;
}
