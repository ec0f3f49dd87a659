import { View } from 'react-native';
import AppText from './AppText';

/** Shows `stats`, an array of `{ value, label }`, in columns that wrap when the text is large. */
export default function StatRow({ stats, className = '' }) {
  // Columns start below an equal share, so that one long value borrows width before it wraps.
  const minWidth = `${80 / stats.length}%`;
  return (
    <View className={`overflow-hidden ${className}`}>
      {/* The negative margin clips the divider of each line's first column. */}
      <View className="-ml-px flex-row flex-wrap gap-y-3">
        {stats.map(({ value, label }) => (
          <View
            key={label}
            accessible
            className="max-w-full grow items-center border-l border-border px-0.5"
            style={{ minWidth }}
          >
            <AppText variant="figure" className="text-center">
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
