import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import useAnnouncement from '../../hooks/useAnnouncement';
import useAsyncAction from '../../hooks/useAsyncAction';
import useIsShortLayout from '../../hooks/useIsShortLayout';
import { PIN_LENGTH } from '../../utils/formRules';
import { getErrorMessage } from '../../utils/getErrorMessage';
import AppText from '../AppText';
import ScreenFrame from '../ScreenFrame';
import BrandMark from './BrandMark';
import PinKeypad from './PinKeypad';

function PinDots({ filledCount }) {
  return (
    <View
      accessible
      role="img"
      aria-label={`${filledCount} of ${PIN_LENGTH} digits entered`}
      className="flex-row gap-5"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          className={`h-[18px] w-[18px] rounded-full border-2 ${index < filledCount ? 'border-accent bg-accent' : 'border-plannedRoute'}`}
        />
      ))}
    </View>
  );
}

/** A full screen that collects a PIN, awaits `onSubmit(pin)`, and then clears it. */
export default function PinEntry({ title, hint, error, header, badge, footer, onSubmit }) {
  const { device } = useServices();
  const { width, height } = useWindowDimensions();
  const isShort = useIsShortLayout();
  const isSideBySide = isShort && width > height;
  const [pin, setPin] = useState('');
  // Shown inline, because the lock covers toasts.
  const [submitError, setSubmitError] = useState(null);
  const [submit, isBusy] = useAsyncAction(onSubmit, setSubmitError);
  const errorMessage = submitError ? getErrorMessage(submitError) : error;
  useAnnouncement(errorMessage ?? title);

  async function appendDigit(digit) {
    const nextPin = pin + digit;
    device.haptics.selection();
    setPin(nextPin);
    setSubmitError(null);
    if (nextPin.length < PIN_LENGTH) return;
    await submit(nextPin);
    setPin('');
  }

  return (
    <ScreenFrame>
      <ScrollView contentContainerClassName="grow">
        {header && <View className={isSideBySide ? 'absolute z-10 w-24' : ''}>{header}</View>}
        <View
          className={`grow items-center justify-center px-5 py-3 ${isSideBySide ? 'flex-row gap-6' : 'gap-3'}`}
        >
          <View
            className={`items-center ${isShort ? 'gap-3' : 'gap-4'} ${isSideBySide ? 'flex-1' : 'w-full'}`}
          >
            {badge}
            {!isShort && <BrandMark size={56} />}
            <AppText role="heading" variant="title" className="text-center">
              {title}
            </AppText>
            <PinDots filledCount={pin.length} />
            {/* Two lines are reserved, so that a message does not move the keys under a finger. */}
            <AppText
              role={errorMessage ? 'alert' : undefined}
              color={errorMessage ? 'danger' : 'textSecondary'}
              className="min-h-11 max-w-80 text-center"
            >
              {errorMessage ?? hint}
            </AppText>
            {isSideBySide && footer}
          </View>
          <PinKeypad
            isDisabled={isBusy}
            onDigit={appendDigit}
            onDelete={() => setPin(pin.slice(0, -1))}
          />
          {!isSideBySide && footer}
        </View>
      </ScrollView>
    </ScreenFrame>
  );
}
