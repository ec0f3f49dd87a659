import useServiceStore from '../hooks/useServiceStore';
import Badge from './Badge';

const BADGES_BY_STATUS = {
  connected: { label: 'Connected', tone: 'success' },
  reconnecting: { label: 'Reconnecting', tone: 'accent' },
  offline: { label: 'Offline', tone: 'danger', icon: 'cloud-offline-outline' },
};

export default function ConnectionBadge({ className }) {
  const status = useServiceStore('connection', (state) => state.status);
  return (
    <Badge role="status" aria-live="polite" className={className} {...BADGES_BY_STATUS[status]} />
  );
}
