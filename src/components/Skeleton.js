import { View } from 'react-native';

import Card from './Card';

/** Placeholder cards for content that is loading. `label` is read by screen readers. */
export default function Skeleton({ label = 'Loading', cardCount = 3, className = '' }) {
  return (
    <View accessible role="progressbar" aria-label={label} className={`gap-3 ${className}`}>
      {Array.from({ length: cardCount }, (_, index) => (
        <View key={index} style={{ opacity: 1 - index / (cardCount + 1) }}>
          <Card className="gap-4 p-4">
            <View className="flex-row justify-between">
              <View className="h-6 w-20 rounded-full bg-surfaceControl" />
              <View className="h-6 w-24 rounded-full bg-surfaceControl" />
            </View>
            <View className="h-4 w-3/4 rounded-full bg-surfaceControl" />
            <View className="h-4 w-1/2 rounded-full bg-surfaceControl" />
          </Card>
        </View>
      ))}
    </View>
  );
}
