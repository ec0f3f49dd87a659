import { useState } from 'react';
import { ScrollView } from 'react-native';

import DeleteAccountDialog from '../components/account/DeleteAccountDialog';
import DistanceUnitRow from '../components/account/DistanceUnitRow';
import DriverCard from '../components/account/DriverCard';
import RowGroup from '../components/account/RowGroup';
import SignOutDialog from '../components/account/SignOutDialog';
import Badge from '../components/Badge';
import ConfirmDialog from '../components/ConfirmDialog';
import MenuRow from '../components/MenuRow';
import ScreenFrame from '../components/ScreenFrame';
import ScreenHeader from '../components/ScreenHeader';
import { useSession } from '../context/SessionContext';
import useTrackingStatus from '../hooks/useTrackingStatus';
import { useActiveTripId } from '../hooks/useTrips';

const BADGES_BY_TRACKING_STATUS = {
  ready: { label: 'Ready', tone: 'success', icon: 'checkmark' },
  degraded: { label: 'Review', tone: 'accent', icon: 'alert-circle-outline' },
  blocked: { label: 'Not ready', tone: 'danger', icon: 'close' },
};

export default function DriverProfileScreen({ navigation }) {
  const { driver } = useSession();
  const trackingStatus = useTrackingStatus();
  const activeTripId = useActiveTripId();
  const [openDialog, setOpenDialog] = useState(null);
  const closeDialog = () => setOpenDialog(null);

  function openActiveTrip() {
    closeDialog();
    navigation.navigate('ActiveTrip');
  }

  return (
    <ScreenFrame hasTabBar>
      <ScreenHeader title="Profile" />
      <ScrollView contentContainerClassName="px-5 pb-5">
        <DriverCard driver={driver} />
        <RowGroup title="This phone">
          <MenuRow
            icon="pulse-outline"
            label="Tracking check"
            onPress={() => navigation.navigate('TrackingCheck')}
          >
            <Badge {...BADGES_BY_TRACKING_STATUS[trackingStatus]} />
          </MenuRow>
          <DistanceUnitRow />
          <MenuRow
            icon="keypad-outline"
            label="Change PIN"
            onPress={() => navigation.navigate('ChangePin')}
          />
        </RowGroup>
        <RowGroup title="Account">
          <MenuRow
            icon="help-buoy-outline"
            label="Contact support"
            onPress={() => navigation.navigate('ContactSupport')}
          />
          <MenuRow
            icon="log-out-outline"
            label="Sign out"
            onPress={() => setOpenDialog('signOut')}
          />
          <MenuRow
            icon="trash-outline"
            iconColor="danger"
            label="Delete account"
            onPress={() => setOpenDialog('deleteAccount')}
          />
        </RowGroup>
      </ScrollView>
      <ConfirmDialog
        isVisible={Boolean(openDialog && activeTripId)}
        title="Finish your current trip first"
        message={`You can ${openDialog === 'signOut' ? 'sign out' : 'delete your account'} once the trip is complete.`}
        confirmLabel="Open trip"
        onConfirm={openActiveTrip}
        onCancel={closeDialog}
      />
      {!activeTripId && openDialog === 'signOut' && <SignOutDialog onClose={closeDialog} />}
      {!activeTripId && openDialog === 'deleteAccount' && (
        <DeleteAccountDialog onClose={closeDialog} />
      )}
    </ScreenFrame>
  );
}
