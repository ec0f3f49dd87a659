import { useNavigation } from '@react-navigation/native';

import RoundIconButton from '../RoundIconButton';

export default function SupportButton({ tripId }) {
  const navigation = useNavigation();
  return (
    <RoundIconButton
      icon="help-buoy-outline"
      label="Contact support about this trip"
      onPress={() => navigation.navigate('ContactSupport', { tripId })}
    />
  );
}
