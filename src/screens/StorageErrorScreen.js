import EmptyState from '../components/EmptyState';
import FormFrame from '../components/FormFrame';
import PillButton from '../components/PillButton';
import { useServices } from '../context/ServicesContext';
import useAsyncAction from '../hooks/useAsyncAction';

/** Replaces the app while the keychain or the storage is unusable. */
export default function StorageErrorScreen() {
  const { startup } = useServices();
  const [retry, isRetrying] = useAsyncAction(startup.retry);

  return (
    <FormFrame footer={<PillButton label="Retry" isBusy={isRetrying} onPress={retry} />}>
      <EmptyState
        icon="alert-circle-outline"
        iconColor="danger"
        title="Couldn’t open your saved data"
        body="Nothing has been erased. If this keeps happening, free some storage and restart your phone."
      />
    </FormFrame>
  );
}
