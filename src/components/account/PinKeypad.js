import { Pressable, useWindowDimensions, View } from 'react-native';

import AppText from '../AppText';
import Icon from '../Icon';

const DIGIT_ROWS = [
  ['1', '2', '3'],
  ['4', '5', '6'],
  ['7', '8', '9'],
];
const MIN_KEY_SIZE = 54;
const MAX_KEY_SIZE = 78;
const KEY_SIZE_PER_WINDOW_HEIGHT = 0.095;

export default function PinKeypad({ isDisabled, onDigit, onDelete }) {
  const scaledSize = Math.round(useWindowDimensions().height * KEY_SIZE_PER_WINDOW_HEIGHT);
  const keySize = Math.min(MAX_KEY_SIZE, Math.max(MIN_KEY_SIZE, scaledSize));
  const keyStyle = { width: keySize, height: keySize };

  const renderDigitKey = (digit) => (
    <Pressable
      key={digit}
      role="button"
      disabled={isDisabled}
      className="items-center justify-center rounded-full border border-border bg-surfaceRaised active:border-accent active:bg-accentTint"
      style={keyStyle}
      onPress={() => onDigit(digit)}
    >
      <AppText variant="title" className="font-medium">
        {digit}
      </AppText>
    </Pressable>
  );

  return (
    <View style={{ gap: Math.round(keySize / 5) }}>
      {DIGIT_ROWS.map((digits) => (
        <View key={digits[0]} className="flex-row gap-6">
          {digits.map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row justify-end gap-6">
        {renderDigitKey('0')}
        <Pressable
          role="button"
          aria-label="Delete last digit"
          disabled={isDisabled}
          className="items-center justify-center rounded-full active:bg-surfaceRaised"
          style={keyStyle}
          onPress={onDelete}
        >
          <Icon name="backspace-outline" size={28} />
        </Pressable>
      </View>
    </View>
  );
}
