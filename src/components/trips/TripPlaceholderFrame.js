import { useNavigation } from '@react-navigation/native';
import { ScrollView } from 'react-native';

import ScreenFrame from '../ScreenFrame';
import ScreenHeader from '../ScreenHeader';

/** The frame of a trip screen that has no trip to show. */
export default function TripPlaceholderFrame({ children }) {
  const navigation = useNavigation();
  return (
    <ScreenFrame>
      <ScreenHeader title="Trip" onBack={navigation.goBack} />
      <ScrollView contentContainerClassName="grow px-5">{children}</ScrollView>
    </ScreenFrame>
  );
}
