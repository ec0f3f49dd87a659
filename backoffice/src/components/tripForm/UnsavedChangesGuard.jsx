import { useBeforeUnload, useBlocker } from 'react-router';

import DiscardDialog from '../common/DiscardDialog';

/** Asks before leaving while `isDirty`, unless the navigation has the state `{ isSaved: true }`. */
export default function UnsavedChangesGuard({ isDirty }) {
  const blocker = useBlocker(
    ({ historyAction, nextLocation }) =>
      isDirty && (historyAction === 'POP' || !nextLocation.state?.isSaved),
  );
  useBeforeUnload((event) => isDirty && event.preventDefault());

  if (blocker.state !== 'blocked') return null;
  return <DiscardDialog onDiscard={blocker.proceed} onKeep={blocker.reset} />;
}
