import { useEffect } from 'react';
import { ScrollView } from 'react-native';

import CheckRow from '../components/account/CheckRow';
import RowGroup from '../components/account/RowGroup';
import Banner from '../components/Banner';
import ScreenFrame from '../components/ScreenFrame';
import ScreenHeader from '../components/ScreenHeader';
import { useServices } from '../context/ServicesContext';
import useNow from '../hooks/useNow';
import useServiceStore from '../hooks/useServiceStore';
import useTrackingStatus from '../hooks/useTrackingStatus';
import { useActiveTripId } from '../hooks/useTrips';
import { showErrorToast } from '../utils/toasts';
import * as checks from '../utils/trackingChecks';

const BANNERS_BY_TRACKING_STATUS = {
  ready: {
    tone: 'success',
    icon: 'shield-checkmark-outline',
    title: 'Ready to track',
    body: 'This phone is set up to record your trips.',
  },
  degraded: {
    tone: 'accent',
    icon: 'alert-circle-outline',
    title: 'Ready, but check your settings',
    body: 'You can drive. The marked settings make tracking and alerts less reliable.',
  },
  blocked: {
    tone: 'danger',
    icon: 'close-circle-outline',
    title: 'Not ready to track',
    body: 'Fix the marked settings before you drive.',
  },
};

function LastFixRow() {
  const isTracking = Boolean(useActiveTripId());
  const lastFixAt = useServiceStore('tracking', (state) => state.lastFixAt);
  const now = useNow();
  return <CheckRow check={checks.checkLastFix({ isTracking, lastFixAt, now })} />;
}

export default function TrackingCheckScreen({ navigation }) {
  const { readiness } = useServices();
  const settings = useServiceStore('readiness');
  const trackingStatus = useTrackingStatus();
  const connectionStatus = useServiceStore('connection', (state) => state.status);
  const unsentCount = useServiceStore('trips', (state) => state.unsentCount);

  // Android's quick settings change GPS without sending the app to the background.
  useEffect(() => {
    readiness.refresh().catch(showErrorToast);
  }, [readiness]);

  return (
    <ScreenFrame>
      <ScreenHeader title="Tracking check" onBack={navigation.goBack} />
      <ScrollView contentContainerClassName="px-5 pb-5" tabIndex={0}>
        <Banner {...BANNERS_BY_TRACKING_STATUS[trackingStatus]} />
        <RowGroup title="Phone settings">
          <CheckRow check={checks.checkLocationPermission(settings)} />
          <CheckRow check={checks.checkPreciseLocation(settings)} />
          <CheckRow check={checks.checkGps(settings)} />
          <CheckRow check={checks.checkBattery(settings)} />
          <CheckRow check={checks.checkNotifications(settings)} />
        </RowGroup>
        <RowGroup title="Right now">
          <CheckRow check={checks.checkConnection(connectionStatus)} />
          <LastFixRow />
          <CheckRow check={checks.checkUnsentItems(unsentCount)} />
        </RowGroup>
      </ScrollView>
    </ScreenFrame>
  );
}
