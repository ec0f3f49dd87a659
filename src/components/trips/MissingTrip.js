import { useNavigation } from '@react-navigation/native';

import EmptyState from '../EmptyState';
import TripPlaceholderFrame from './TripPlaceholderFrame';

export default function MissingTrip({
  title = 'This trip is no longer yours',
  body = 'Dispatch has taken it off your list.',
}) {
  const navigation = useNavigation();
  return (
    <TripPlaceholderFrame>
      <EmptyState
        icon="swap-horizontal-outline"
        title={title}
        body={body}
        actionLabel="See your trips"
        onAction={() => navigation.popTo('Tabs', { screen: 'Trips' })}
      />
    </TripPlaceholderFrame>
  );
}
