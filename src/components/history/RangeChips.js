import { View } from 'react-native';

import Chip from '../Chip';

const PRESETS = [
  { label: 'Today', dayCount: 1 },
  { label: '7 days', dayCount: 7 },
  { label: '30 days', dayCount: 30 },
];

/** `dayCount` is the selected preset. Without one, the driver has selected dates. */
export default function RangeChips({ dayCount, onSelectPreset, onSelectDates }) {
  return (
    <View role="radiogroup" aria-label="Date range" className="flex-row flex-wrap gap-x-2">
      {PRESETS.map((preset) => (
        <Chip
          key={preset.label}
          label={preset.label}
          isSelected={preset.dayCount === dayCount}
          onPress={() => onSelectPreset(preset.dayCount)}
        />
      ))}
      <Chip label="Dates" icon="calendar-outline" isSelected={!dayCount} onPress={onSelectDates} />
    </View>
  );
}
