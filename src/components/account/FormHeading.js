import { View } from 'react-native';

import useIsShortLayout from '../../hooks/useIsShortLayout';
import AppText from '../AppText';

export default function FormHeading({ title, children }) {
  const isShort = useIsShortLayout();
  return (
    <View className={isShort ? 'mb-5 gap-1.5' : 'mb-8 mt-6 gap-3'}>
      <AppText role="heading" variant={isShort ? 'title' : 'display'}>
        {title}
      </AppText>
      <AppText
        variant={isShort ? 'body' : 'emphasis'}
        color="textSecondary"
        className="font-normal"
      >
        {children}
      </AppText>
    </View>
  );
}
