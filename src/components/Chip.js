import { Pressable, View } from 'react-native';

import AccentGradient from './AccentGradient';
import AppText from './AppText';
import Icon from './Icon';

/** One choice of a `radiogroup`. Its touch target is taller than the visible pill. */
export default function Chip({ label, icon, isSelected = false, onPress }) {
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className="max-w-full py-1 active:opacity-70"
      onPress={() => onPress()}
    >
      <View
        className={`min-h-10 flex-row items-center gap-1.5 overflow-hidden rounded-full px-4 py-1 ${isSelected ? 'bg-accent' : 'bg-surfaceControl'}`}
      >
        {isSelected && <AccentGradient />}
        {icon && <Icon name={icon} size={16} color={color} />}
        <AppText color={color} className="shrink font-medium">
          {label}
        </AppText>
      </View>
    </Pressable>
  );
}
