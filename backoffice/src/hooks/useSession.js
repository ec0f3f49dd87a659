import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { getConfig } from '../services/configApi';
import { isSessionError, sessionKey } from '../services/queryClient';
import { getCurrentDispatcher, signIn, signOut } from '../services/sessionApi';

// A page load discards all cached data.
const loadSignInPage = () => window.location.replace(import.meta.env.BASE_URL);

// Tabs share the session, so signing out in one also clears the others.
const signOutChannel = new BroadcastChannel('signOut');
signOutChannel.addEventListener('message', loadSignInPage);

async function createSession(dispatcher) {
  return { dispatcher, config: await getConfig(), isExpired: false };
}

async function restoreSession() {
  try {
    return await createSession(await getCurrentDispatcher());
  } catch (error) {
    if (isSessionError(error)) return null;
    throw error;
  }
}

/** `data` is `{ dispatcher, config, isExpired }`, or null when signed out. */
export function useSession() {
  return useQuery({ queryKey: sessionKey, queryFn: restoreSession, staleTime: 'static' });
}

export function useSignIn() {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: async (credentials) => createSession(await signIn(credentials)),
    onSuccess: (session) => queryClient.setQueryData(sessionKey, session),
    // The mutation's variables contain the password.
    gcTime: 0,
  });
}

export function useSignOut() {
  return useMutation({
    mutationFn: signOut,
    onSuccess: () => {
      signOutChannel.postMessage(null);
      loadSignInPage();
    },
  });
}
