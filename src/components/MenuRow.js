import { View } from 'react-native';
import { TouchableRipple } from 'react-native-paper';

import AppText from './AppText';
import Icon from './Icon';

/** `children` show the row's current value, in place of the chevron. */
export default function MenuRow({ icon, iconColor = 'accent', label, onPress, children }) {
  return (
    <TouchableRipple role="button" onPress={() => onPress()}>
      <View className="min-h-[60px] flex-row items-center gap-3.5 px-4 py-3">
        <Icon name={icon} color={iconColor} />
        <View className="flex-1 flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
          <AppText variant="emphasis" className="max-w-full">
            {label}
          </AppText>
          {children}
        </View>
        {!children && <Icon name="chevron-forward" size={18} color="textSecondary" />}
      </View>
    </TouchableRipple>
  );
}
