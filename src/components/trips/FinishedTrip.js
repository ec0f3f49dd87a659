import useDrivenPath from '../../hooks/useDrivenPath';
import useFormats from '../../hooks/useFormats';
import { formatDuration } from '../../utils/formatDuration';
import { getPassengerStat } from '../../utils/tripSelectors';
import Banner from '../Banner';
import Divider from '../Divider';
import DrivenPathMap from '../map/DrivenPathMap';
import MapScreenLayout from '../map/MapScreenLayout';
import StatRow from '../StatRow';
import FinishedTripAction from './FinishedTripAction';
import FinishedTripHeading from './FinishedTripHeading';
import InlineNotice from './InlineNotice';
import StopList from './StopList';
import SupportButton from './SupportButton';
import SyncNotice from './SyncNotice';
import TripReference from './TripReference';

function PathNotice({ path, isError, refetch }) {
  if (isError && !path) {
    return (
      <InlineNotice
        icon="map-outline"
        message="Couldn’t load the driven route."
        onAction={refetch}
      />
    );
  }
  if (path?.length < 2) return <InlineNotice icon="map-outline" message="No route was recorded." />;
  return null;
}

/** The summary of a completed or cancelled trip. */
export default function FinishedTrip({ trip }) {
  const { formatDistance } = useFormats();
  const drivenPath = useDrivenPath(trip);
  const stats = [
    { label: 'Distance', value: formatDistance(trip.distanceM) },
    { label: 'Duration', value: formatDuration(trip.durationS) },
    getPassengerStat(trip),
  ];

  return (
    <MapScreenLayout
      map={<DrivenPathMap trip={trip} path={drivenPath.path} isLoading={drivenPath.isLoading} />}
      topBar={<SupportButton tripId={trip.id} />}
      footer={<FinishedTripAction trip={trip} />}
    >
      <FinishedTripHeading trip={trip} />
      {Boolean(trip.cancelReason) && (
        <Banner
          tone="danger"
          icon="chatbubble-ellipses-outline"
          title="Reason from dispatch"
          body={trip.cancelReason}
        />
      )}
      <SyncNotice trip={trip} />
      <PathNotice {...drivenPath} />
      {Boolean(trip.startedAt) && <StatRow stats={stats} />}
      <Divider />
      <StopList trip={trip} />
      <TripReference reference={trip.reference} />
    </MapScreenLayout>
  );
}
