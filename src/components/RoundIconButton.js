import { Pressable } from 'react-native';

import Icon from './Icon';

/** `label` is read by screen readers only. */
export default function RoundIconButton({ icon, label, color, className = '', onPress }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      className={`h-12 w-12 items-center justify-center rounded-full border border-border bg-surfaceRaised active:bg-surfaceControl ${className}`}
      onPress={() => onPress()}
    >
      <Icon name={icon} color={color} />
    </Pressable>
  );
}
