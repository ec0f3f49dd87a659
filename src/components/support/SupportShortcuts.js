import { View } from 'react-native';

import { useServices } from '../../context/ServicesContext';
import useAppConfig from '../../hooks/useAppConfig';
import { showToast } from '../../utils/toasts';
import Banner from '../Banner';
import PillButton from '../PillButton';

// Long enough to copy the number or address by hand.
const FALLBACK_DURATION_MS = 20_000;

export default function SupportShortcuts() {
  const { links } = useServices();
  const { config, isFetching, refetch } = useAppConfig();

  if (!config && !isFetching) {
    return (
      <Banner
        tone="accent"
        icon="cloud-offline-outline"
        title="Couldn’t load the support contacts"
        body="Call and Email appear once you’re connected."
        actionLabel="Retry"
        onAction={refetch}
      />
    );
  }

  const shortcuts = [
    { label: 'Call', icon: 'call', contact: config?.supportPhone, openApp: links.openDialer },
    { label: 'Email', icon: 'mail', contact: config?.supportEmail, openApp: links.openMailApp },
  ];

  async function openShortcut({ label, icon, contact, openApp }) {
    try {
      await openApp(contact);
    } catch {
      showToast({
        title: `${label} support at ${contact}`,
        body: 'No app on this phone could open it.',
        icon,
        durationMs: FALLBACK_DURATION_MS,
      });
    }
  }

  return (
    <View className="flex-row gap-2.5">
      {shortcuts.map((shortcut) => (
        <PillButton
          key={shortcut.label}
          label={shortcut.label}
          icon={shortcut.icon}
          iconColor="accent"
          variant="secondary"
          isBusy={!config}
          className="grow"
          onPress={() => openShortcut(shortcut)}
        />
      ))}
    </View>
  );
}
