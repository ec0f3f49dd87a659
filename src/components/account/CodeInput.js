import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { CODE_LENGTH } from '../../utils/formRules';
import AppText from '../AppText';

function getCellClass({ isFilled, isNext, hasError }) {
  if (hasError) return 'border-danger bg-dangerTint';
  if (isFilled) return 'border-accent bg-accent';
  return `bg-surfaceRaised ${isNext ? 'border-accent' : 'border-border'}`;
}

/** One invisible input over the cells, so that paste and the SMS suggestion fill the whole code. */
export default function CodeInput({ ref, value, hasError, onChange, onSubmit }) {
  const [isFocused, setIsFocused] = useState(false);

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => {
          const isFilled = index < value.length;
          const isNext = isFocused && index === value.length;
          return (
            <View
              key={index}
              className={`h-16 flex-1 items-center justify-center rounded-input border ${getCellClass({ isFilled, isNext, hasError })}`}
            >
              <AppText variant="title" color={hasError ? 'text' : 'onAccent'}>
                {value[index]}
              </AppText>
            </View>
          );
        })}
      </View>
      <TextInput
        ref={ref}
        aria-label="6-digit code"
        value={value}
        autoFocus
        caretHidden
        inputMode="numeric"
        autoComplete="one-time-code"
        keyboardAppearance="dark"
        style={styles.input}
        onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, CODE_LENGTH))}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        onSubmitEditing={onSubmit}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // iOS delivers no touches to a view whose opacity is 0.01 or less.
  input: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    opacity: 0.02,
    color: 'transparent',
  },
});
