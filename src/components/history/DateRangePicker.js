import { endOfDay } from 'date-fns';
import { useState } from 'react';
import { Modal, useWindowDimensions, View } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { Calendar } from 'react-native-paper-dates';
import { useReducedMotion } from 'react-native-reanimated';

import { useSession } from '../../context/SessionContext';
import { paperTheme } from '../../styles/theme';
import { colors, sizes } from '../../styles/tokens';
import { createDayRange, formatRange, getLastDay } from '../../utils/historyRange';
import PillButton from '../PillButton';
import ScreenFrame from '../ScreenFrame';
import ScreenHeader from '../ScreenHeader';

const SELECTABLE_YEAR_COUNT = 3;

// The calendar paints its weekday row with `elevation.level3`, and dims `onSurfaceVariant`.
const CALENDAR_THEME = {
  ...paperTheme,
  colors: {
    ...paperTheme.colors,
    onSurfaceVariant: colors.text,
    elevation: { ...paperTheme.colors.elevation, level3: colors.background },
  },
};
// Its only icon is a transparent one beside each month, which screen readers would announce.
const CALENDAR_SETTINGS = { icon: () => null };

/** Calls `onConfirm` with the selected range. A single selected date is a range of that day. */
export default function DateRangePicker({ initialRange, today, onConfirm, onDismiss }) {
  // The lock screen cannot cover a native modal.
  const { isUnlocked } = useSession();
  const isMotionReduced = useReducedMotion();
  const { width } = useWindowDimensions();
  const [dates, setDates] = useState({
    startDate: new Date(initialRange.from),
    endDate: getLastDay(initialRange),
  });
  const range = createDayRange(dates.startDate, dates.endDate);
  const currentYear = new Date(today).getFullYear();

  return (
    <Modal
      visible={isUnlocked}
      aria-label="Select dates"
      animationType={isMotionReduced ? 'none' : 'fade'}
      supportedOrientations={['portrait', 'landscape']}
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onDismiss}
    >
      <ScreenFrame maxWidth={sizes.formMaxWidth}>
        <ScreenHeader
          caption={dates.endDate ? 'Select dates' : 'Now select the last day'}
          title={formatRange(range, today)}
          onBack={onDismiss}
        />
        <PaperProvider theme={CALENDAR_THEME} settings={CALENDAR_SETTINGS}>
          <Calendar
            // The calendar measures itself once, so a rotation has to remount it.
            key={width}
            mode="range"
            locale="en-GB"
            startWeekOnMonday
            startYear={currentYear - SELECTABLE_YEAR_COUNT + 1}
            endYear={currentYear}
            validRange={{ endDate: endOfDay(today) }}
            startDate={dates.startDate}
            endDate={dates.endDate}
            onChange={setDates}
          />
        </PaperProvider>
        <View className="border-t border-border px-5 pb-4 pt-3">
          <PillButton label="Show trips" onPress={() => onConfirm(range)} />
        </View>
      </ScreenFrame>
    </Modal>
  );
}
