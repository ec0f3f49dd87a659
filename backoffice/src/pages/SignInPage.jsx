import { timeOutline } from 'ionicons/icons';

import Banner from '../components/common/Banner';
import Brand from '../components/layout/Brand';
import RouteIllustration from '../components/session/RouteIllustration';
import SignInForm from '../components/session/SignInForm';

/** With `expiredDispatcher`, it covers the page on which that dispatcher's session expired. */
export default function SignInPage({ expiredDispatcher }) {
  return (
    <main className="flex min-h-screen gap-6 p-6">
      <title>Sign in · Amberline Dispatch</title>
      <div className="flex flex-1 items-center justify-center">
        <div className="flex w-full max-w-sm flex-col gap-7">
          <Brand />
          <div>
            <h1 className="text-display">Sign in</h1>
            <p className="mt-2 text-[16px] text-textSecondary">
              Plan trips and follow your drivers live.
            </p>
          </div>
          {expiredDispatcher && (
            <Banner tone="info" icon={timeOutline} title="Your session expired">
              Sign in again to carry on. What you typed is still there.
            </Banner>
          )}
          <SignInForm knownEmail={expiredDispatcher?.email} />
          <p className="text-caption text-textSecondary">
            Forgot your password? Your administrator can reset it.
          </p>
        </div>
      </div>
      <div className="relative flex-1 overflow-hidden rounded-panel border max-md:hidden">
        <RouteIllustration />
      </div>
    </main>
  );
}
