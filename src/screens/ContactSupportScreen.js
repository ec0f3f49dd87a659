import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { useController, useForm, useWatch } from 'react-hook-form';
import { View } from 'react-native';

import ConfirmDialog from '../components/ConfirmDialog';
import FieldError from '../components/FieldError';
import FormField from '../components/FormField';
import FormFrame from '../components/FormFrame';
import PillButton from '../components/PillButton';
import ScreenHeader from '../components/ScreenHeader';
import PhotoField from '../components/support/PhotoField';
import RelatedTripBadge from '../components/support/RelatedTripBadge';
import SupportShortcuts from '../components/support/SupportShortcuts';
import useAsyncAction from '../hooks/useAsyncAction';
import useDiscardGuard from '../hooks/useDiscardGuard';
import useServiceStore from '../hooks/useServiceStore';
import useTicketSubmission from '../hooks/useTicketSubmission';
import { countCharacters, messageLimits, ticketRules } from '../utils/formRules';
import { setServerFieldErrors } from '../utils/setServerFieldErrors';
import { showErrorToast, showToast } from '../utils/toasts';

export default function ContactSupportScreen({ navigation, route }) {
  const tripId = route.params?.tripId;
  const isFocused = useIsFocused();
  const canAttachPhoto = useServiceStore('config', (state) => state.config?.attachmentsEnabled);
  const { control, handleSubmit, setError, setFocus, formState } = useForm({
    defaultValues: { subject: '', message: '', photo: null },
  });
  const message = useWatch({ control, name: 'message' });
  const { field: photoField } = useController({ control, name: 'photo' });
  const { sendTicket, status } = useTicketSubmission(tripId);
  const discardGuard = useDiscardGuard(formState.isDirty && status !== 'sent');

  function handleError(error) {
    setServerFieldErrors(error, Object.keys(ticketRules), setError);
    showErrorToast(error);
  }

  const [submit, isSending] = useAsyncAction(() => handleSubmit(sendTicket)(), handleError);

  // An effect, so that the discard guard is off before the screen closes.
  useEffect(() => {
    if (status !== 'sent' || !isFocused) return;
    showToast({ title: 'Message sent', body: 'Support will get back to you.', tone: 'success' });
    navigation.goBack();
  }, [isFocused, navigation, status]);

  return (
    <FormFrame
      header={<ScreenHeader title="Contact support" onBack={navigation.goBack} />}
      footer={
        <View className="gap-3">
          {status === 'photoFailed' && (
            <FieldError message="Your message was sent, but the photo wasn’t. Send again to add it." />
          )}
          <PillButton label="Send message" isBusy={isSending} onPress={submit} />
        </View>
      }
    >
      <SupportShortcuts />
      <View className="mt-6 gap-4">
        <FormField
          control={control}
          name="subject"
          rules={ticketRules.subject}
          label="Subject"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('message')}
        />
        <FormField
          control={control}
          name="message"
          rules={ticketRules.message}
          label="Message"
          hint={`At least ${messageLimits.minLength} characters`}
          counter={`${countCharacters(message)} / ${messageLimits.maxLength}`}
          multiline
        />
        {Boolean(tripId) && <RelatedTripBadge tripId={tripId} />}
        {canAttachPhoto && <PhotoField photo={photoField.value} onChange={photoField.onChange} />}
      </View>
      <ConfirmDialog
        isVisible={discardGuard.isConfirming}
        title={status === 'photoFailed' ? 'Leave without the photo?' : 'Discard this message?'}
        message="It hasn’t been sent."
        confirmLabel="Discard"
        cancelLabel="Keep editing"
        isDestructive
        onConfirm={discardGuard.discard}
        onCancel={discardGuard.cancel}
      />
    </FormFrame>
  );
}
