import { View } from 'react-native';

import AccentGradient from '../AccentGradient';

export default function RouteProgressBar({ fraction }) {
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Route progress"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-1.5 rounded-full bg-surfaceControl"
    >
      <View
        className="h-full min-w-1.5 overflow-hidden rounded-full"
        style={{ width: `${percent}%` }}
      >
        <AccentGradient />
      </View>
    </View>
  );
}
