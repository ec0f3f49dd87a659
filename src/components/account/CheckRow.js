import { View } from 'react-native';

import useTrackingRemedies from '../../hooks/useTrackingRemedies';
import AppText from '../AppText';
import Icon from '../Icon';
import LinkButton from '../LinkButton';

const STYLES_BY_STATUS = {
  passed: { icon: 'checkmark-circle', color: 'success', label: 'OK' },
  warning: { icon: 'alert-circle', color: 'accent', label: 'Warning' },
  failed: { icon: 'close-circle', color: 'danger', label: 'Needs fixing' },
  idle: { icon: 'remove-circle-outline', color: 'textSecondary', label: 'Not checked' },
};

export default function CheckRow({ check: { title, status, detail, remedy } }) {
  const action = useTrackingRemedies()[remedy];
  const { icon, color, label } = STYLES_BY_STATUS[status];

  return (
    <View className="flex-row gap-3.5 px-4 py-3">
      <View accessible role="img" aria-label={`${title}: ${label}`}>
        <Icon name={icon} color={color} />
      </View>
      <View className="flex-1">
        <View accessible className="gap-0.5">
          <AppText variant="emphasis">{title}</AppText>
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        </View>
        {action && (
          <LinkButton
            label={action.actionLabel}
            className="-mb-3 -mt-1.5 self-start"
            onPress={action.onAction}
          />
        )}
      </View>
    </View>
  );
}
