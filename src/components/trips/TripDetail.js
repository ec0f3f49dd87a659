import { useEffect, useRef } from 'react';

import useFormats from '../../hooks/useFormats';
import { useNavigateToStop, useStartTrip } from '../../hooks/useTripActions';
import { usePlannedRoute } from '../../hooks/useTripProgress';
import { getRouteLengthM } from '../../utils/routeProgress';
import { getPassengerStat } from '../../utils/tripSelectors';
import Divider from '../Divider';
import LocationIssueBanner from '../LocationIssueBanner';
import LiveTripMap from '../map/LiveTripMap';
import MapScreenLayout from '../map/MapScreenLayout';
import PlannedRouteMap from '../map/PlannedRouteMap';
import StatRow from '../StatRow';
import PassengerNotes from './PassengerNotes';
import PickupHeading from './PickupHeading';
import StopList from './StopList';
import SupportButton from './SupportButton';
import SyncNotice from './SyncNotice';
import TripDetailActions from './TripDetailActions';
import TripReference from './TripReference';

/** The map, stops and actions of a trip that has not ended. */
export default function TripDetail({ trip }) {
  const { formatDistance } = useFormats();
  const navigateToStop = useNavigateToStop();
  const { startTrip, isStarting, blockedCount } = useStartTrip(trip.id);
  const routeLengthM = getRouteLengthM(usePlannedRoute(trip));
  const scrollRef = useRef(null);

  // The banner that explains a refused start is at the top of the panel.
  useEffect(() => {
    if (blockedCount > 0) scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [blockedCount]);

  const stats = [
    getPassengerStat(trip),
    ...(routeLengthM > 0 ? [{ label: 'Planned route', value: formatDistance(routeLengthM) }] : []),
  ];
  const TripMap = trip.status === 'in_progress' && !isStarting ? LiveTripMap : PlannedRouteMap;

  return (
    <MapScreenLayout
      map={<TripMap trip={trip} />}
      topBar={<SupportButton tripId={trip.id} />}
      footer={<TripDetailActions trip={trip} isStarting={isStarting} onStart={startTrip} />}
      scrollRef={scrollRef}
    >
      {blockedCount > 0 && <LocationIssueBanner />}
      <PickupHeading trip={trip} />
      <SyncNotice trip={trip} />
      <StopList trip={trip} onNavigate={navigateToStop} />
      <Divider />
      <StatRow stats={stats} />
      <PassengerNotes notes={trip.notes} />
      <TripReference reference={trip.reference} />
    </MapScreenLayout>
  );
}
