import { useState } from 'react';
import { Image, Pressable, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import useAsyncAction from '../../hooks/useAsyncAction';
import { showErrorToast, showToast } from '../../utils/toasts';
import AppDialog from '../AppDialog';
import AppText from '../AppText';
import Icon from '../Icon';
import MenuRow from '../MenuRow';
import RoundIconButton from '../RoundIconButton';

export default function PhotoField({ photo, onChange }) {
  const { device, readiness } = useServices();
  const [isChoosingSource, setIsChoosingSource] = useState(false);
  const [openAppSettings] = useAsyncAction(readiness.openAppSettings);
  const closeDialog = () => setIsChoosingSource(false);

  function handleError(error) {
    if (error.code !== 'permission_denied') {
      showErrorToast(error);
      return;
    }
    showToast({
      title: 'Amberline isn’t allowed to use your camera',
      body: 'Tap to allow it in settings.',
      tone: 'danger',
      onPress: openAppSettings,
    });
  }

  const [pickPhoto] = useAsyncAction(async (source) => {
    closeDialog();
    onChange(await device.imagePicker.pickPhoto(source));
  }, handleError);

  if (photo) {
    return (
      <View className="flex-row items-center gap-3 rounded-input border border-border bg-surfaceRaised p-2">
        <Image
          source={{ uri: photo.uri }}
          aria-hidden
          style={{ width: 56, height: 56, borderRadius: 10 }}
        />
        <AppText className="flex-1 font-medium">Photo attached</AppText>
        <RoundIconButton icon="trash-outline" label="Remove photo" onPress={() => onChange(null)} />
      </View>
    );
  }

  return (
    <>
      <Pressable
        role="button"
        className="min-h-14 flex-row items-center justify-center gap-2 rounded-input border border-dashed border-plannedRoute bg-surfaceRaised px-4 py-2 active:bg-surfaceControl"
        onPress={() => setIsChoosingSource(true)}
      >
        <Icon name="camera-outline" color="textSecondary" />
        <AppText variant="emphasis" color="textSecondary" className="shrink font-normal">
          Add a photo
        </AppText>
      </Pressable>
      <AppDialog isVisible={isChoosingSource} title="Add a photo" onDismiss={closeDialog}>
        <View className="-mx-4">
          <MenuRow icon="camera-outline" label="Take a photo" onPress={() => pickPhoto('camera')} />
          <MenuRow
            icon="images-outline"
            label="Choose from library"
            onPress={() => pickPhoto('library')}
          />
        </View>
      </AppDialog>
    </>
  );
}
