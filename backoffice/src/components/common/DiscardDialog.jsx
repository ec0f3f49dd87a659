import Button from './Button';
import Modal from './Modal';

export default function DiscardDialog({ onDiscard, onKeep }) {
  return (
    <Modal
      title="Discard your changes?"
      description="What you entered hasn’t been saved."
      onClose={onKeep}
    >
      <div className="mt-6 flex justify-end gap-2.5">
        <Button data-autofocus onClick={onKeep}>
          Keep editing
        </Button>
        <Button variant="danger" onClick={onDiscard}>
          Discard
        </Button>
      </div>
    </Modal>
  );
}
