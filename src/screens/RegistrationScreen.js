import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import FormHeading from '../components/account/FormHeading';
import TermsField from '../components/account/TermsField';
import ConfirmDialog from '../components/ConfirmDialog';
import FormField from '../components/FormField';
import FormFrame from '../components/FormFrame';
import PillButton from '../components/PillButton';
import ScreenHeader from '../components/ScreenHeader';
import { useServices } from '../context/ServicesContext';
import useAsyncAction from '../hooks/useAsyncAction';
import { registrationRules, seatLimits } from '../utils/formRules';
import { setServerFieldErrors } from '../utils/setServerFieldErrors';
import { showErrorToast, showToast } from '../utils/toasts';

const DEFAULT_VALUES = { name: '', plate: '', seats: '', termsAccepted: false };

export default function RegistrationScreen() {
  const { session } = useServices();
  const [isConfirmingExit, setIsConfirmingExit] = useState(false);
  const { control, handleSubmit, setError, setFocus } = useForm({ defaultValues: DEFAULT_VALUES });

  function register({ name, plate, seats, termsAccepted }) {
    return session.register({
      name: name.trim(),
      plate: plate.trim().toUpperCase(),
      seats: Number(seats),
      termsAccepted,
    });
  }

  // An invalid text field takes focus and scrolls into view, but the checkbox may be off screen.
  function handleInvalid({ termsAccepted, ...textErrors }) {
    if (Object.keys(textErrors).length > 0) return;
    showToast({ title: termsAccepted.message, tone: 'danger' });
  }

  function handleError(error) {
    setServerFieldErrors(error, Object.keys(DEFAULT_VALUES), setError);
    showErrorToast(error);
  }

  const [submit, isRegistering] = useAsyncAction(
    () => handleSubmit(register, handleInvalid)(),
    handleError,
  );
  const [signOut] = useAsyncAction(() => {
    setIsConfirmingExit(false);
    return session.signOut();
  });

  return (
    <FormFrame
      header={<ScreenHeader onBack={() => setIsConfirmingExit(true)} />}
      footer={<PillButton label="Register" isBusy={isRegistering} onPress={submit} />}
    >
      <FormHeading title="Register to drive">
        Dispatch reviews your details before sending you trips.
      </FormHeading>
      <View className="gap-5">
        <FormField
          control={control}
          name="name"
          rules={registrationRules.name}
          label="Full name"
          autoComplete="name"
          autoCapitalize="words"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('plate')}
        />
        <FormField
          control={control}
          name="plate"
          rules={registrationRules.plate}
          label="Vehicle plate"
          autoComplete="off"
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => setFocus('seats')}
        />
        <FormField
          control={control}
          name="seats"
          rules={registrationRules.seats}
          label="Vehicle seats"
          hint={`Passenger seats, from ${seatLimits.minimum} to ${seatLimits.maximum}.`}
          inputMode="numeric"
          returnKeyType="done"
        />
        <TermsField control={control} />
      </View>
      <ConfirmDialog
        isVisible={isConfirmingExit}
        title="Leave registration?"
        message="Your details won’t be saved, and you’ll need a new code to come back."
        confirmLabel="Leave"
        cancelLabel="Stay"
        isDestructive
        onConfirm={signOut}
        onCancel={() => setIsConfirmingExit(false)}
      />
    </FormFrame>
  );
}
