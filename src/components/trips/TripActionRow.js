import { View } from 'react-native';

import { useNavigateToStop } from '../../hooks/useTripActions';
import PillButton from '../PillButton';

/** Navigate beside the primary action, or above it when the two do not fit on a line. */
export default function TripActionRow({ trip, ...primaryButtonProps }) {
  const navigateToStop = useNavigateToStop();
  const nextStop = trip.status === 'in_progress' ? trip.dropoff : trip.pickup;
  return (
    <View className="flex-row flex-wrap gap-2">
      <PillButton
        label="Navigate"
        icon="navigate"
        variant="secondary"
        className="max-w-full grow"
        onPress={() => navigateToStop(nextStop)}
      />
      <PillButton className="max-w-full grow-[6]" {...primaryButtonProps} />
    </View>
  );
}
