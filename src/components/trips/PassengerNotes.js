import { View } from 'react-native';

import AppText from '../AppText';
import Card from '../Card';
import Icon from '../Icon';

export default function PassengerNotes({ notes }) {
  if (!notes) return null;
  return (
    <Card className="flex-row gap-2.5 px-4 py-3.5">
      <Icon name="chatbubble-ellipses-outline" size={20} color="accent" />
      <View accessible role="note" aria-label={`Passenger notes: ${notes}`} className="flex-1">
        <AppText>{notes}</AppText>
      </View>
    </Card>
  );
}
