const INSTALLATION_MARKER_KEY = 'installation';

export const SESSION_KEY = 'amberline.session';
export const ENCRYPTION_KEY = 'amberline.encryptionKey';

/** Erases what the iOS keychain kept from an earlier installation of the app. */
export async function clearKeychainAfterReinstall({ keyValueStore, secureStore }) {
  if ((await keyValueStore.getItem(INSTALLATION_MARKER_KEY)) !== null) return;
  await secureStore.removeItem(SESSION_KEY);
  await secureStore.removeItem(ENCRYPTION_KEY);
  await keyValueStore.setItem(INSTALLATION_MARKER_KEY, '1');
}
