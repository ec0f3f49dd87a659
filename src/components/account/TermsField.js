import { useController } from 'react-hook-form';
import { Pressable, View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import useAppConfig from '../../hooks/useAppConfig';
import { registrationRules } from '../../utils/formRules';
import { showToast } from '../../utils/toasts';
import AppText from '../AppText';
import FieldError from '../FieldError';
import Icon from '../Icon';
import LinkButton from '../LinkButton';

export default function TermsField({ control }) {
  const { links } = useServices();
  const { config } = useAppConfig();
  const {
    field: { value: isAccepted, onChange },
    fieldState: { error },
  } = useController({ control, name: 'termsAccepted', rules: registrationRules.termsAccepted });
  const uncheckedColor = error ? 'danger' : 'textSecondary';
  const documents = [
    { label: 'Read the terms', url: config?.termsUrl },
    { label: 'Privacy policy', url: config?.privacyUrl },
  ].filter(({ url }) => url);

  function openDocument(url) {
    links.openUrl(url).catch(() => showToast({ title: 'Couldn’t open the page', body: url }));
  }

  return (
    <View>
      <Pressable
        role="checkbox"
        aria-checked={isAccepted}
        className="min-h-12 flex-row items-center gap-3 active:opacity-70"
        onPress={() => onChange(!isAccepted)}
      >
        <Icon
          name={isAccepted ? 'checkbox' : 'square-outline'}
          size={28}
          color={isAccepted ? 'accent' : uncheckedColor}
        />
        <AppText className="flex-1">
          I accept the terms, and that my location is shared with dispatch during trips.
        </AppText>
      </Pressable>
      {error && <FieldError message={error.message} className="mt-2" />}
      <View className="flex-row flex-wrap gap-x-6 pl-10">
        {documents.map(({ label, url }) => (
          <LinkButton key={label} role="link" label={label} onPress={() => openDocument(url)} />
        ))}
      </View>
    </View>
  );
}
