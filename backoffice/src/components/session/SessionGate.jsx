import { Dialog } from '@headlessui/react';

import { ConfigContext } from '../../context/ConfigContext';
import { TimeFormatProvider } from '../../context/TimeFormatContext';
import { useSession } from '../../hooks/useSession';
import SignInPage from '../../pages/SignInPage';
import ErrorState from '../common/ErrorState';
import Spinner from '../common/Spinner';
import AppLayout from '../layout/AppLayout';
import SplashLayout from './SplashLayout';

export default function SessionGate() {
  const { data: session, error, isPending, refetch } = useSession();

  if (isPending) {
    return (
      <SplashLayout>
        <p role="status" className="flex items-center gap-3 text-textSecondary">
          <Spinner /> Loading
        </p>
      </SplashLayout>
    );
  }
  if (error) {
    return (
      <SplashLayout>
        <ErrorState subject="Dispatch" error={error} onRetry={refetch} />
      </SplashLayout>
    );
  }
  if (!session) return <SignInPage />;

  // After expiry the pages stay mounted behind the sign-in form, so their forms keep their values.
  return (
    <ConfigContext value={session.config}>
      <TimeFormatProvider>
        <AppLayout />
      </TimeFormatProvider>
      {session.isExpired && (
        <Dialog
          open
          onClose={() => {}}
          aria-label="Session expired"
          className="fixed inset-0 z-50 overflow-y-auto bg-background"
        >
          <SignInPage expiredDispatcher={session.dispatcher} />
        </Dialog>
      )}
    </ConfigContext>
  );
}
