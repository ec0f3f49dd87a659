import { useState } from 'react';
import { TextInput, View } from 'react-native';

import { colors, MAX_FONT_SCALE, typography } from '../styles/tokens';
import AppText from './AppText';
import FieldError from './FieldError';
import Icon from './Icon';

function getBorderClass(error, isFocused) {
  if (error) return 'border-danger';
  return isFocused ? 'border-accent' : 'border-border';
}

/** A labelled input. `error` replaces `hint`, and `counter` sits opposite them. */
export default function TextField({
  label,
  icon,
  hint,
  error,
  counter,
  isLarge = false,
  onBlur,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const { fontSize } = isLarge ? typography.figure : typography.emphasis;
  const heightClass = inputProps.multiline ? 'max-h-56 min-h-36 py-4 leading-6' : 'min-h-14 py-2';

  return (
    <View className="gap-2">
      <AppText variant="overline" color="textSecondary" aria-hidden>
        {label}
      </AppText>
      <View
        className={`flex-row items-center gap-2.5 rounded-input border bg-surfaceRaised px-4 ${isLarge ? 'py-1' : ''} ${getBorderClass(error, isFocused)}`}
      >
        {icon && <Icon name={icon} color="accent" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          className={`min-w-0 flex-1 px-0 text-text web:outline-none ${heightClass}`}
          style={{ fontSize }}
          maxFontSizeMultiplier={isLarge ? 1.3 : MAX_FONT_SCALE}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          placeholderTextColor={colors.textSecondary}
          selectionColor={colors.accent}
          keyboardAppearance="dark"
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur?.();
          }}
          {...inputProps}
        />
      </View>
      {Boolean(error || hint || counter) && (
        <View className="flex-row justify-between gap-3">
          {error ? (
            <FieldError message={error} className="flex-1" />
          ) : (
            <AppText variant="caption" color="textSecondary" className="flex-1">
              {hint}
            </AppText>
          )}
          {Boolean(counter) && (
            <AppText variant="caption" color="textSecondary">
              {counter}
            </AppText>
          )}
        </View>
      )}
    </View>
  );
}
