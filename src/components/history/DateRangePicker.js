import { endOfDay } from 'date-fns';
import { useReducedMotion } from 'react-native-reanimated';
import { DatePickerModal, enGB, registerTranslation } from 'react-native-paper-dates';
import { useSession } from '../../context/SessionContext';
import { createDayRange, getLastDay } from '../../utils/historyRange';

const LOCALE = 'en-GB';
const SELECTABLE_YEAR_COUNT = 3;

registerTranslation(LOCALE, enGB);

/** Calls `onConfirm` with the selected range; one selected date is a range of that day. */
export default function DateRangePicker({ initialRange, today, onConfirm, onDismiss }) {
  // The lock screen cannot cover a native modal.
  const { isUnlocked } = useSession();
  const isMotionReduced = useReducedMotion();
  const currentYear = new Date(today).getFullYear();

  function handleConfirm({ startDate, endDate }) {
    if (startDate) onConfirm(createDayRange(startDate, endDate));
    else onDismiss();
  }

  return (
    <DatePickerModal
      visible={isUnlocked}
      mode="range"
      locale={LOCALE}
      label="Select dates"
      saveLabel="Show trips"
      startDate={new Date(initialRange.from)}
      endDate={getLastDay(initialRange)}
      validRange={{ endDate: endOfDay(today) }}
      startYear={currentYear - SELECTABLE_YEAR_COUNT + 1}
      endYear={currentYear}
      startWeekOnMonday
      inputEnabled={false}
      animationType={isMotionReduced ? 'none' : 'fade'}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
