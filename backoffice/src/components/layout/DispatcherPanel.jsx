import { logOutOutline } from 'ionicons/icons';

import { useSession, useSignOut } from '../../hooks/useSession';
import { showErrorToast } from '../../utils/errorMessage';
import IconButton from '../common/IconButton';

export default function DispatcherPanel() {
  const { dispatcher } = useSession().data;
  const signOut = useSignOut();
  return (
    <div className="flex items-center justify-between gap-1 border-t pl-3 pt-3">
      <p className="truncate text-[14px] font-medium" title={dispatcher.email}>
        {dispatcher.name}
      </p>
      <IconButton
        icon={logOutOutline}
        label="Sign out"
        onClick={() => signOut.mutate(undefined, { onError: showErrorToast })}
      />
    </div>
  );
}
