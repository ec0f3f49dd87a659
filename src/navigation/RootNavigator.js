import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useSession } from '../context/SessionContext';
import ActiveTripScreen from '../screens/ActiveTripScreen';
import ChangePinScreen from '../screens/ChangePinScreen';
import CodeEntryScreen from '../screens/CodeEntryScreen';
import ContactSupportScreen from '../screens/ContactSupportScreen';
import FinishedTripScreen from '../screens/FinishedTripScreen';
import LocationDisclosureScreen from '../screens/LocationDisclosureScreen';
import PhoneEntryScreen from '../screens/PhoneEntryScreen';
import PinSetupScreen from '../screens/PinSetupScreen';
import RegistrationScreen from '../screens/RegistrationScreen';
import TrackingCheckScreen from '../screens/TrackingCheckScreen';
import TripDetailScreen from '../screens/TripDetailScreen';
import HomeTabs from './HomeTabs';

const Stack = createStackNavigator();

const getTripId = ({ params }) => params.tripId;

export default function RootNavigator() {
  const { status } = useSession();
  const isSignedIn = status === 'locked' || status === 'unlocked';
  const isMotionReduced = useReducedMotion();
  const screenOptions = {
    headerShown: false,
    cardStyle: { flex: 1 },
    animation: isMotionReduced ? 'none' : undefined,
  };

  return (
    // The key unmounts a driver's screens at sign-out. A transition would render them without a driver.
    <Stack.Navigator key={String(isSignedIn)} screenOptions={screenOptions}>
      {status === 'signedOut' && (
        <>
          <Stack.Screen name="PhoneEntry" component={PhoneEntryScreen} />
          <Stack.Screen name="CodeEntry" component={CodeEntryScreen} />
        </>
      )}
      {status === 'registering' && (
        <Stack.Screen name="Registration" component={RegistrationScreen} />
      )}
      {status === 'pinSetup' && <Stack.Screen name="PinSetup" component={PinSetupScreen} />}
      {isSignedIn && (
        <>
          <Stack.Screen name="Tabs" component={HomeTabs} />
          <Stack.Screen name="TripDetail" component={TripDetailScreen} getId={getTripId} />
          <Stack.Screen name="ActiveTrip" component={ActiveTripScreen} />
          <Stack.Screen name="FinishedTrip" component={FinishedTripScreen} getId={getTripId} />
          <Stack.Screen name="LocationDisclosure" component={LocationDisclosureScreen} />
          <Stack.Screen name="TrackingCheck" component={TrackingCheckScreen} />
          <Stack.Screen name="ChangePin" component={ChangePinScreen} />
          <Stack.Screen name="ContactSupport" component={ContactSupportScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
