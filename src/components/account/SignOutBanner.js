import { useSession } from '../../context/SessionContext';
import Banner from '../Banner';

const BANNERS_BY_REASON = {
  expired: {
    tone: 'info',
    icon: 'log-out-outline',
    title: 'You were signed out',
    body: 'Your session expired, or you signed in on another phone.',
  },
  suspended: {
    tone: 'danger',
    icon: 'ban-outline',
    title: 'Your account is suspended',
    body: 'Contact dispatch to drive again.',
  },
  pinLockout: {
    tone: 'danger',
    icon: 'lock-closed-outline',
    title: 'Too many wrong PINs',
    body: 'Sign in again to choose a new one.',
  },
  accountDeleted: {
    tone: 'success',
    icon: 'checkmark-circle-outline',
    title: 'Your account was deleted',
    body: 'Your personal details have been erased.',
  },
};

export default function SignOutBanner({ className }) {
  const banner = BANNERS_BY_REASON[useSession().signOutReason];
  return banner ? <Banner className={className} {...banner} /> : null;
}
