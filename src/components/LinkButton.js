import { Pressable } from 'react-native';

import AppText from './AppText';

/** A text-only button with a full-height touch target. */
export default function LinkButton({
  label,
  color = 'accent',
  className = '',
  onPress,
  ...pressableProps
}) {
  return (
    <Pressable
      role="button"
      className={`min-h-12 min-w-12 justify-center active:opacity-60 ${className}`}
      onPress={() => onPress()}
      {...pressableProps}
    >
      <AppText color={color} className="font-bold">
        {label}
      </AppText>
    </Pressable>
  );
}
