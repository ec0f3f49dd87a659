import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** While `hasDraft`, defers any navigation away from the screen until `discard` is called. */
export default function useDiscardGuard(hasDraft) {
  const navigation = useNavigation();
  const [deferredAction, setDeferredAction] = useState(null);
  usePreventRemove(hasDraft, ({ data }) => setDeferredAction(data.action));

  function discard() {
    setDeferredAction(null);
    navigation.dispatch(deferredAction);
  }

  return { isConfirming: deferredAction !== null, discard, cancel: () => setDeferredAction(null) };
}
