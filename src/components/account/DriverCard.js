import { View } from 'react-native';

import { getInitials } from '../../utils/getInitials';
import { formatPhoneNumber } from '../../utils/phoneNumber';
import AccentGradient from '../AccentGradient';
import AppText from '../AppText';
import Badge from '../Badge';
import Card from '../Card';
import Divider from '../Divider';
import StatRow from '../StatRow';

const BADGES_BY_STATUS = {
  active: { label: 'Active', tone: 'success' },
  pending: { label: 'Pending', tone: 'info', icon: 'hourglass-outline' },
  suspended: { label: 'Suspended', tone: 'danger' },
};

export default function DriverCard({ driver }) {
  return (
    <Card className="gap-3 p-4">
      <View className="flex-row items-start gap-3.5">
        <View
          aria-hidden
          className="h-[60px] w-[60px] items-center justify-center overflow-hidden rounded-full bg-accent"
        >
          <AccentGradient />
          <AppText variant="figure" color="onAccent" maxFontSizeMultiplier={1}>
            {getInitials(driver.name)}
          </AppText>
        </View>
        <View className="min-h-[60px] flex-1 flex-row flex-wrap content-center items-center justify-between gap-2">
          <View className="max-w-full">
            <AppText variant="figure">{driver.name}</AppText>
            <AppText color="textSecondary">{formatPhoneNumber(driver.phone)}</AppText>
          </View>
          <Badge {...BADGES_BY_STATUS[driver.status]} />
        </View>
      </View>
      <Divider />
      <StatRow
        stats={[
          { value: driver.plate, label: 'Vehicle plate' },
          { value: driver.seats, label: 'Seats' },
        ]}
      />
    </Card>
  );
}
