import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useIsFocused } from '@react-navigation/native';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import Icon from '../components/Icon';
import DashboardScreen from '../screens/DashboardScreen';
import DriverProfileScreen from '../screens/DriverProfileScreen';
import HistoryScreen from '../screens/HistoryScreen';
import TripsScreen from '../screens/TripsScreen';
import { colors, sizes, typography } from '../styles/tokens';

const Tab = createBottomTabNavigator();

const ICONS_BY_ROUTE = { Home: 'home', Trips: 'bus', History: 'time', Profile: 'person' };

/** Where hidden tabs are not detached, `inert` keeps keyboard focus out of them. */
function TabScene({ children }) {
  const isFocused = useIsFocused();
  return (
    <View className="flex-1" inert={!isFocused}>
      {children}
    </View>
  );
}

export default function HomeTabs() {
  const insets = useSafeAreaInsets();

  const getScreenOptions = ({ route }) => ({
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.textSecondary,
    tabBarStyle: { height: sizes.tabBarHeight + insets.bottom, paddingTop: 2 },
    // The bar's height is fixed, as it is in the platforms' own apps.
    tabBarAllowFontScaling: false,
    tabBarLabelStyle: { ...typography.caption, fontFamily: 'System', fontWeight: '500' },
    tabBarIcon: ({ focused }) => (
      <Icon
        name={`${ICONS_BY_ROUTE[route.name]}${focused ? '' : '-outline'}`}
        size={24}
        color={focused ? 'accent' : 'textSecondary'}
      />
    ),
  });

  return (
    <Tab.Navigator
      screenOptions={getScreenOptions}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      <Tab.Screen name="Home" component={DashboardScreen} />
      <Tab.Screen name="Trips" component={TripsScreen} />
      <Tab.Screen name="History" component={HistoryScreen} />
      <Tab.Screen name="Profile" component={DriverProfileScreen} />
    </Tab.Navigator>
  );
}
