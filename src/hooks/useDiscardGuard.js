import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

/** While `hasDraft`, holds back any way of leaving the screen until `discard` is called. */
export default function useDiscardGuard(hasDraft) {
  const navigation = useNavigation();
  const [heldAction, setHeldAction] = useState(null);
  usePreventRemove(hasDraft, ({ data }) => setHeldAction(data.action));

  function discard() {
    setHeldAction(null);
    navigation.dispatch(heldAction);
  }

  return { isConfirming: heldAction !== null, discard, cancel: () => setHeldAction(null) };
}
