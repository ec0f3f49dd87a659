import { format } from 'date-fns';
import { View } from 'react-native';

import useFormats from '../../hooks/useFormats';
import { getChartBars } from '../../utils/historyChart';
import { getLastDay } from '../../utils/historyRange';
import AppText from '../AppText';

const CHART_HEIGHT = 68;
const MIN_BAR_HEIGHT = 4;
const MAX_LABELLED_BAR_COUNT = 7;

function AxisLabel({ className, children }) {
  return (
    <AppText variant="caption" color="textSecondary" className={className}>
      {children}
    </AppText>
  );
}

/** The distance of each day, week or month in `range`. The latest bar is highlighted. */
export default function DistanceChart({ range, dailyTotals }) {
  const { formatDistance } = useFormats();
  const { periodName, bars } = getChartBars(range, dailyTotals);
  const maxDistanceM = Math.max(1, ...bars.map((bar) => bar.distanceM));
  const hasBarLabels = periodName === 'day' && bars.length <= MAX_LABELLED_BAR_COUNT;
  const gapClass = hasBarLabels ? 'gap-3' : 'gap-[3px]';
  const description = bars
    .filter((bar) => bar.distanceM > 0)
    .map((bar) => `${format(bar.start, 'd MMMM')}: ${formatDistance(bar.distanceM)}`);

  return (
    <View
      accessible
      role="img"
      aria-label={[`Distance per ${periodName}`, ...description].join('. ')}
      className="gap-1.5"
    >
      <View className={`flex-row items-end ${gapClass}`} style={{ height: CHART_HEIGHT }}>
        {bars.map(({ start, distanceM }, index) => (
          <View
            key={start}
            className={`flex-1 rounded-md ${index === bars.length - 1 ? 'bg-accent' : 'bg-accent/40'}`}
            style={{ height: Math.max(MIN_BAR_HEIGHT, (CHART_HEIGHT * distanceM) / maxDistanceM) }}
          />
        ))}
      </View>
      {hasBarLabels ? (
        <View className={`flex-row ${gapClass}`}>
          {bars.map(({ start }) => (
            <AxisLabel key={start} className="flex-1 text-center">
              {format(start, 'EEEEE')}
            </AxisLabel>
          ))}
        </View>
      ) : (
        <View className="flex-row justify-between gap-2">
          <AxisLabel>{format(range.from, 'd MMM')}</AxisLabel>
          <AxisLabel className="shrink text-center">Distance per {periodName}</AxisLabel>
          <AxisLabel>{format(getLastDay(range), 'd MMM')}</AxisLabel>
        </View>
      )}
    </View>
  );
}
