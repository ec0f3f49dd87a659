import { toast } from 'react-hot-toast/headless';

import { useUpdateDriver } from '../../hooks/useDrivers';
import FormDialog from '../common/FormDialog';

export default function SuspendDriverDialog({ driver, onClose }) {
  const updateDriver = useUpdateDriver();
  const isPending = driver.status === 'pending';
  const verb = isPending ? 'Decline' : 'Suspend';

  function handleSubmit() {
    const onSuccess = () => {
      toast.success(`${driver.name} is suspended`);
      onClose();
    };
    updateDriver.mutate({ id: driver.id, status: 'suspended' }, { onSuccess });
  }

  return (
    <FormDialog
      title={`${verb} ${driver.name}?`}
      description={
        isPending
          ? 'They are signed out and listed as suspended. You can reactivate them later.'
          : 'They are signed out, and trips they haven’t started become unassigned. A trip in progress is flagged on the live board.'
      }
      submitLabel={verb}
      isDestructive
      mutation={updateDriver}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
