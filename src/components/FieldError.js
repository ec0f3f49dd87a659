import { View } from 'react-native';

import useAnnouncement from '../hooks/useAnnouncement';
import AppText from './AppText';
import Icon from './Icon';

export default function FieldError({ message, className = '' }) {
  useAnnouncement(message);
  return (
    <View role="alert" className={`flex-row gap-1.5 ${className}`}>
      <Icon name="alert-circle" size={17} color="danger" />
      <AppText variant="caption" color="danger" className="shrink">
        {message}
      </AppText>
    </View>
  );
}
