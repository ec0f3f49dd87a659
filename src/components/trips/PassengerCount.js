import { View } from 'react-native';

import { formatCount } from '../../utils/formatCount';
import AppText from '../AppText';
import Icon from '../Icon';

export default function PassengerCount({ count }) {
  return (
    <View
      accessible
      role="img"
      aria-label={formatCount(count, 'passenger')}
      className="flex-row items-center gap-1"
    >
      <Icon name="people-outline" size={18} color="textSecondary" />
      <AppText color="textSecondary">{count}</AppText>
    </View>
  );
}
