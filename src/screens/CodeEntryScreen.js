import { useController, useForm } from 'react-hook-form';
import { Text } from 'react-native';

import CodeInput from '../components/account/CodeInput';
import FormHeading from '../components/account/FormHeading';
import ResendCodeButton from '../components/account/ResendCodeButton';
import FieldError from '../components/FieldError';
import FormFrame from '../components/FormFrame';
import PillButton from '../components/PillButton';
import ScreenHeader from '../components/ScreenHeader';
import { useServices } from '../context/ServicesContext';
import useAsyncAction from '../hooks/useAsyncAction';
import { CODE_LENGTH, codeRules } from '../utils/formRules';
import { getErrorMessage } from '../utils/getErrorMessage';
import { formatPhoneNumber } from '../utils/phoneNumber';
import { showErrorToast } from '../utils/toasts';

export default function CodeEntryScreen({ navigation, route }) {
  const { phone, resendAt } = route.params;
  const { session, device } = useServices();
  const { control, handleSubmit, setError, clearErrors, reset } = useForm({
    defaultValues: { code: '' },
    reValidateMode: 'onSubmit',
  });
  const {
    field: { ref, value, onChange },
    fieldState: { error: codeError },
  } = useController({ control, name: 'code', rules: codeRules });

  function handleError(error) {
    if (error.code === 'invalid_code') {
      device.haptics.error();
      setError('code', { message: getErrorMessage(error) }, { shouldFocus: true });
    } else {
      showErrorToast(error);
    }
  }

  const [submit, isVerifying] = useAsyncAction(
    () => handleSubmit(({ code }) => session.verifyCode(phone, code))(),
    handleError,
  );

  return (
    <FormFrame
      header={<ScreenHeader onBack={navigation.goBack} />}
      footer={
        <PillButton
          label="Verify"
          isBusy={isVerifying}
          isDisabled={value.length < CODE_LENGTH}
          onPress={submit}
        />
      }
    >
      <FormHeading title="Enter your code">
        Sent to <Text className="text-accent">{formatPhoneNumber(phone)}</Text>
      </FormHeading>
      <CodeInput
        ref={ref}
        value={value}
        hasError={Boolean(codeError)}
        onChange={(code) => {
          clearErrors();
          onChange(code);
        }}
        onSubmit={submit}
      />
      {codeError && <FieldError message={codeError.message} className="mt-4 justify-center" />}
      <ResendCodeButton phone={phone} initialResendAt={resendAt} onResent={() => reset()} />
    </FormFrame>
  );
}
