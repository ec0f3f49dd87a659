import { View } from 'react-native';

import useServiceStore from '../../hooks/useServiceStore';
import { formatCoordinates } from '../../utils/formatCoordinates';
import AppText from '../AppText';
import ConnectionBadge from '../ConnectionBadge';
import Icon from '../Icon';

function getLocationText({ address, position }) {
  if (address) return address;
  if (position) return formatCoordinates(position);
  return 'Waiting for GPS…';
}

/** The street address, or the coordinates when there is none, with the connection state. */
export default function CurrentAddress() {
  const locationText = useServiceStore('tracking', getLocationText);
  const hasAddress = useServiceStore('tracking', (state) => Boolean(state.address));
  const isConnected = useServiceStore('connection', (state) => state.status === 'connected');

  return (
    <View className="-mt-1 max-w-[400px] flex-1 items-end gap-2" style={{ pointerEvents: 'none' }}>
      <View className="min-h-14 w-full flex-row items-center gap-2.5 rounded-card border border-border bg-surfaceRaised py-2 pl-3 pr-4">
        <Icon name="location" color="accent" />
        <View accessible className="flex-1">
          <AppText variant="caption" color="textSecondary" maxFontSizeMultiplier={1.4}>
            {hasAddress ? 'You’re on' : 'Your position'}
          </AppText>
          <AppText
            variant={hasAddress ? 'emphasis' : 'body'}
            className="font-medium"
            numberOfLines={3}
            maxFontSizeMultiplier={1.4}
          >
            {locationText}
          </AppText>
        </View>
        {isConnected && (
          <View
            accessible
            role="img"
            aria-label="Connected"
            className="h-2 w-2 rounded-full bg-success"
          />
        )}
      </View>
      {!isConnected && <ConnectionBadge />}
    </View>
  );
}
