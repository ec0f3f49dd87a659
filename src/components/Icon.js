import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { colors } from '../styles/tokens';

/** A decorative Ionicon, hidden from screen readers. `color` is a key of the `colors` tokens. */
export default function Icon({ name, size = 22, color = 'text' }) {
  return (
    <View aria-hidden>
      <Ionicons name={name} size={size} color={colors[color]} />
    </View>
  );
}
