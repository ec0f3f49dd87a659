import { useMemo, useState } from 'react';
import { View } from 'react-native';

import AppText from '../components/AppText';
import DateRangePicker from '../components/history/DateRangePicker';
import HistoryPlaceholder from '../components/history/HistoryPlaceholder';
import HistoryRow from '../components/history/HistoryRow';
import HistorySummary from '../components/history/HistorySummary';
import NextPageFooter from '../components/history/NextPageFooter';
import RangeChips from '../components/history/RangeChips';
import ScreenFrame from '../components/ScreenFrame';
import ScreenHeader from '../components/ScreenHeader';
import Skeleton from '../components/Skeleton';
import DayList from '../components/trips/DayList';
import SavedDataNotice from '../components/trips/SavedDataNotice';
import useHistory from '../hooks/useHistory';
import useToday from '../hooks/useToday';
import { groupByDay } from '../utils/dayGroups';
import { createRecentRange, formatRange } from '../utils/historyRange';
import { getEndTime } from '../utils/tripSelectors';

const renderRow = ({ item, index, section }) => (
  <HistoryRow trip={item} isFirst={index === 0} isLast={index === section.data.length - 1} />
);

export default function HistoryScreen() {
  const today = useToday();
  // Either `{ dayCount }`, a preset that moves with the date, or `{ range }`.
  const [selection, setSelection] = useState({ dayCount: 7 });
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const range = useMemo(
    () => selection.range ?? createRecentRange(selection.dayCount, today),
    [selection, today],
  );
  const history = useHistory(range);
  const { trips, hasLoaded, error, hasNextPage, hasNextPageFailed, loadNextPage } = history;
  const sections = useMemo(() => groupByDay(trips, getEndTime, today), [trips, today]);
  const hasTrips = trips.length > 0;

  function handlePickerConfirm(selectedRange) {
    setSelection({ range: selectedRange });
    setIsPickerOpen(false);
  }

  const header = (
    <View className="gap-3">
      <RangeChips
        dayCount={selection.dayCount}
        onSelectPreset={(dayCount) => setSelection({ dayCount })}
        onSelectDates={() => setIsPickerOpen(true)}
      />
      {(hasLoaded || hasTrips) && (
        <SavedDataNotice
          hasFailed={Boolean(error)}
          isRetrying={history.isRefreshing}
          onRetry={history.refresh}
        />
      )}
      {/* The phone holds only the latest trips, so totals need the server's answer. */}
      {hasTrips && hasLoaded && (
        <HistorySummary range={range} totals={history.totals} dailyTotals={history.dailyTotals} />
      )}
      {hasTrips && !hasLoaded && !error && <Skeleton label="Loading history" cardCount={1} />}
    </View>
  );

  return (
    <ScreenFrame hasTabBar>
      <ScreenHeader title="History">
        <AppText color="textSecondary">{formatRange(range, today)}</AppText>
      </ScreenHeader>
      <DayList
        testID="history-list"
        sections={sections}
        renderItem={renderRow}
        ListHeaderComponent={header}
        ListEmptyComponent={<HistoryPlaceholder history={history} />}
        ListFooterComponent={
          hasNextPage && <NextPageFooter hasFailed={hasNextPageFailed} onRetry={loadNextPage} />
        }
        onEndReached={hasNextPage && !hasNextPageFailed ? loadNextPage : undefined}
        isRefreshing={history.isRefreshing}
        onRefresh={history.refresh}
      />
      {isPickerOpen && (
        <DateRangePicker
          initialRange={range}
          today={today}
          onConfirm={handlePickerConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </ScreenFrame>
  );
}
