import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';

import BrandMark from '../components/account/BrandMark';
import FormHeading from '../components/account/FormHeading';
import SignOutBanner from '../components/account/SignOutBanner';
import AppText from '../components/AppText';
import FormField from '../components/FormField';
import FormFrame from '../components/FormFrame';
import PillButton from '../components/PillButton';
import useAsyncAction from '../hooks/useAsyncAction';
import useCodeRequest from '../hooks/useCodeRequest';
import useIsShortLayout from '../hooks/useIsShortLayout';
import { phoneRules } from '../utils/formRules';
import { formatPhoneInput, parsePhoneNumber } from '../utils/phoneNumber';
import { showErrorToast } from '../utils/toasts';

export default function PhoneEntryScreen({ navigation }) {
  const isShort = useIsShortLayout();
  const requestCode = useCodeRequest();
  const [lastRequest, setLastRequest] = useState(null);
  const { control, handleSubmit, setError } = useForm({ defaultValues: { phone: '' } });

  async function sendCode(values) {
    const phone = parsePhoneNumber(values.phone);
    // After Back, the server would refuse a second code, and the first is still valid.
    const isCodePending = lastRequest?.phone === phone && Date.now() < lastRequest.resendAt;
    const request = isCodePending ? lastRequest : { phone, resendAt: await requestCode(phone) };
    setLastRequest(request);
    navigation.navigate('CodeEntry', request);
  }

  function handleError(error) {
    if (error.code === 'invalid_phone') {
      setError('phone', { message: 'We can’t send a code to this number.' });
    }
    showErrorToast(error);
  }

  const [submit, isSending] = useAsyncAction(
    () => handleSubmit(sendCode, () => showErrorToast({ code: 'invalid_phone' }))(),
    handleError,
  );

  return (
    <FormFrame footer={<PillButton label="Send code" isBusy={isSending} onPress={submit} />}>
      <View className={`flex-row items-center gap-3.5 ${isShort ? 'mb-5 mt-5' : 'mb-8 mt-14'}`}>
        <BrandMark size={isShort ? 48 : 60} />
        <View>
          <AppText variant="title">Amberline</AppText>
          <AppText variant="overline" color="accent">
            Driver
          </AppText>
        </View>
      </View>
      <SignOutBanner className={isShort ? 'mb-4' : ''} />
      <FormHeading title={'What’s your phone\u00A0number?'}>
        We’ll text you a 6-digit code to sign in or register.
      </FormHeading>
      <FormField
        control={control}
        name="phone"
        rules={phoneRules}
        formatInput={formatPhoneInput}
        label="Phone number"
        hint="Start with + and your country code."
        icon="call-outline"
        isLarge
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="send"
        onSubmitEditing={submit}
      />
    </FormFrame>
  );
}
