import { useNavigation } from '@react-navigation/native';
import { isSameDay } from 'date-fns';

import useFormats from '../../hooks/useFormats';
import useToday from '../../hooks/useToday';
import { useActiveTripId, useUpcomingTrips } from '../../hooks/useTrips';
import { getEndTime } from '../../utils/tripSelectors';
import PillButton from '../PillButton';

/** After one of today's trips, leads on to today's next one. Otherwise closes the screen. */
export default function FinishedTripAction({ trip }) {
  const navigation = useNavigation();
  const { formatTime } = useFormats();
  const today = useToday();
  const activeTripId = useActiveTripId();
  const nextTrip = useUpcomingTrips().find(({ scheduledAt }) => isSameDay(scheduledAt, today));

  if (!nextTrip || activeTripId || !isSameDay(getEndTime(trip), today)) {
    return <PillButton label="Done" onPress={() => navigation.popTo('Tabs')} />;
  }
  return (
    <PillButton
      label={`Next trip at ${formatTime(nextTrip.scheduledAt)}`}
      onPress={() => navigation.replace('TripDetail', { tripId: nextTrip.id })}
    />
  );
}
