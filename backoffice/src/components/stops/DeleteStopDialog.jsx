import { toast } from 'react-hot-toast/headless';

import { useDeleteStop } from '../../hooks/useStops';
import FormDialog from '../common/FormDialog';

export default function DeleteStopDialog({ stop, onClose }) {
  const deleteStop = useDeleteStop();

  function handleSubmit() {
    const onSuccess = () => {
      toast.success(`${stop.label} deleted`);
      onClose();
    };
    deleteStop.mutate(stop.id, { onSuccess });
  }

  return (
    <FormDialog
      title={`Delete ${stop.label}?`}
      description="Existing trips keep it. New trips and CSV files can no longer use its name."
      submitLabel="Delete stop"
      isDestructive
      mutation={deleteStop}
      onSubmit={handleSubmit}
      onClose={onClose}
    />
  );
}
