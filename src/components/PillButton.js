import { ActivityIndicator, Pressable, View } from 'react-native';

import { colors, sizes } from '../styles/tokens';
import AccentGradient from './AccentGradient';
import AppText from './AppText';
import Icon from './Icon';

const VARIANTS = {
  primary: { background: 'accent', foreground: 'onAccent' },
  secondary: { background: 'surfaceControl', foreground: 'text' },
  danger: { background: 'danger', foreground: 'onAccent' },
};
const DISABLED = { background: 'surfaceControl', foreground: 'textSecondary' };
const PRESSED_STYLE = { opacity: 0.85, transform: [{ scale: 0.98 }] };

export default function PillButton({
  label,
  icon,
  iconColor,
  variant = 'primary',
  isCompact = false,
  isBusy = false,
  isDisabled = false,
  onPress,
  ...pressableProps
}) {
  const { background, foreground } = isDisabled ? DISABLED : VARIANTS[variant];
  const shapeStyle = {
    backgroundColor: colors[background],
    minHeight: isCompact ? sizes.touchTarget : sizes.buttonHeight,
  };

  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isBusy}
      disabled={isDisabled || isBusy}
      onPress={() => onPress()}
      {...pressableProps}
    >
      {({ pressed }) => (
        <View
          className="flex-row items-center justify-center gap-2 overflow-hidden rounded-full px-4 py-2"
          style={[shapeStyle, pressed && PRESSED_STYLE]}
        >
          {variant === 'primary' && !isDisabled && <AccentGradient />}
          {isBusy && <ActivityIndicator color={colors[foreground]} aria-hidden />}
          {!isBusy && icon && <Icon name={icon} size={20} color={iconColor ?? foreground} />}
          <AppText variant="emphasis" color={foreground} className="shrink text-center font-bold">
            {label}
          </AppText>
        </View>
      )}
    </Pressable>
  );
}
