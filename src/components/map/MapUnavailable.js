import { View } from 'react-native';

import AppText from '../AppText';
import Icon from '../Icon';

export default function MapUnavailable() {
  return (
    <View className="flex-1 items-center justify-center gap-1 bg-mapGround px-5 pt-16">
      <Icon name="map-outline" size={28} color="textSecondary" />
      <AppText variant="emphasis" className="text-center">
        Map unavailable
      </AppText>
      <AppText variant="caption" color="textSecondary" className="text-center">
        Tracking and Navigate still work.
      </AppText>
    </View>
  );
}
