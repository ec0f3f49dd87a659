import { View } from 'react-native';

import FormHeading from '../components/account/FormHeading';
import AppText from '../components/AppText';
import Card from '../components/Card';
import FormFrame from '../components/FormFrame';
import Icon from '../components/Icon';
import LinkButton from '../components/LinkButton';
import PillButton from '../components/PillButton';
import ScreenHeader from '../components/ScreenHeader';
import { useServices } from '../context/ServicesContext';
import useAsyncAction from '../hooks/useAsyncAction';
import { ALWAYS_OPTION } from '../utils/locationTexts';

const DISCLOSURE_POINTS = [
  {
    icon: 'navigate-outline',
    title: 'Only during a trip',
    body: 'Tracking begins when you start a trip and stops when it ends.',
  },
  {
    icon: 'people-outline',
    title: 'Seen by your dispatchers',
    body: 'They see where you are, and the route and distance you drove.',
  },
  {
    icon: 'phone-portrait-outline',
    title: `Choose ${ALWAYS_OPTION}`,
    body: 'Your phone asks next. Keep precise location on.',
  },
];

/** The prominent disclosure that Google Play requires before the system's location prompt. */
export default function LocationDisclosureScreen({ navigation }) {
  const { readiness } = useServices();
  const [requestPermission, isRequesting] = useAsyncAction(async () => {
    await readiness.requestLocationPermission();
    if (navigation.isFocused()) navigation.goBack();
  });

  return (
    <FormFrame
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <>
          <PillButton
            label="Agree and continue"
            isBusy={isRequesting}
            onPress={requestPermission}
          />
          <LinkButton
            label="Not now"
            className="-mb-2 mt-1 items-center"
            onPress={navigation.goBack}
          />
        </>
      }
    >
      <FormHeading title={'Share your location on\u00A0trips'}>
        Amberline collects location data to track your trips for dispatch, even when the app is
        closed or not in use.
      </FormHeading>
      <Card className="gap-5 p-4">
        {DISCLOSURE_POINTS.map(({ icon, title, body }) => (
          <View key={title} accessible className="flex-row gap-3.5">
            <Icon name={icon} size={24} color="accent" />
            <View className="flex-1 gap-0.5">
              <AppText variant="emphasis">{title}</AppText>
              <AppText color="textSecondary">{body}</AppText>
            </View>
          </View>
        ))}
      </Card>
    </FormFrame>
  );
}
