import { AppState, Platform } from 'react-native';

/** Resolves once no system prompt covers the app. */
export function waitUntilActive() {
  if (AppState.currentState === 'active') return Promise.resolve();
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

export const appStateAdapter = {
  isForeground: () => AppState.currentState !== 'background',

  /**
   * Calls `listener(isForeground)` on each transition, and with true again when the app regains
   * focus: the driver may have switched GPS in a system panel that did not background the app.
   */
  subscribe(listener) {
    AppState.addEventListener('change', (state) => {
      if (state === 'active' || state === 'background') listener(state === 'active');
    });
    if (Platform.OS === 'android') {
      AppState.addEventListener(
        'focus',
        () => AppState.currentState === 'active' && listener(true),
      );
    }
  },
};
