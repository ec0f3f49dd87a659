import { useState } from 'react';
import { Pressable, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import useServiceStore from '../../hooks/useServiceStore';
import AppDialog from '../AppDialog';
import AppText from '../AppText';
import Icon from '../Icon';
import MenuRow from '../MenuRow';

const LABELS_BY_UNIT = { km: 'Kilometres', mi: 'Miles' };

function UnitOption({ label, isSelected, onPress }) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      className="min-h-[52px] flex-row items-center gap-3 active:opacity-70"
      onPress={onPress}
    >
      <Icon
        name={isSelected ? 'radio-button-on' : 'radio-button-off'}
        size={24}
        color={isSelected ? 'accent' : 'textSecondary'}
      />
      <AppText variant="emphasis">{label}</AppText>
    </Pressable>
  );
}

export default function DistanceUnitRow() {
  const { settings } = useServices();
  const distanceUnit = useServiceStore('settings', (state) => state.distanceUnit);
  const [isChoosing, setIsChoosing] = useState(false);
  const closeDialog = () => setIsChoosing(false);
  const [selectUnit] = useAsyncAction(async (unit) => {
    await settings.setDistanceUnit(unit);
    closeDialog();
  });

  return (
    <>
      <MenuRow
        icon="speedometer-outline"
        label="Distance units"
        onPress={() => setIsChoosing(true)}
      >
        <AppText color="textSecondary">{LABELS_BY_UNIT[distanceUnit]}</AppText>
      </MenuRow>
      <AppDialog isVisible={isChoosing} title="Distance units" onDismiss={closeDialog}>
        <View role="radiogroup" aria-label="Distance units">
          {Object.entries(LABELS_BY_UNIT).map(([unit, label]) => (
            <UnitOption
              key={unit}
              label={label}
              isSelected={unit === distanceUnit}
              onPress={() => selectUnit(unit)}
            />
          ))}
        </View>
      </AppDialog>
    </>
  );
}
