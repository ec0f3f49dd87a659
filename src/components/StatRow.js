import { View } from 'react-native';

import AppText from './AppText';

// The width that every row has room for, even in a card on the narrowest phone.
const MIN_ROW_WIDTH = 224;

/** Shows `stats`, an array of `{ value, label }`, in columns that wrap when the text is large. */
export default function StatRow({ stats, className = '' }) {
  // Columns are equal, except that a long value borrows width from the others before it wraps.
  const columnStyle = { minWidth: MIN_ROW_WIDTH / stats.length };
  return (
    <View className={`overflow-hidden ${className}`}>
      {/* The negative margin clips the divider of each line's first column. */}
      <View className="-ml-px flex-row flex-wrap gap-y-3">
        {stats.map(({ value, label }) => (
          <View key={label} accessible className="max-w-full grow border-l border-border px-0.5">
            <AppText variant="figure" className="text-center" style={columnStyle}>
              {value}
            </AppText>
            <AppText variant="caption" color="textSecondary" className="text-center">
              {label}
            </AppText>
          </View>
        ))}
      </View>
    </View>
  );
}
