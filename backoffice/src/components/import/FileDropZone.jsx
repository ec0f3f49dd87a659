import { clsx } from 'clsx';
import { cloudUploadOutline } from 'ionicons/icons';
import { useState } from 'react';

import EmptyState from '../common/EmptyState';
import FilePicker from './FilePicker';

export default function FileDropZone({ onPick }) {
  const [isDragging, setIsDragging] = useState(false);

  function handleDragOver(event) {
    event.preventDefault();
    setIsDragging(true);
  }

  function handleDrop(event) {
    event.preventDefault();
    setIsDragging(false);
    const [file] = event.dataTransfer.files;
    if (file) onPick(file);
  }

  return (
    <div
      className={clsx(
        'flex min-w-0 flex-1 rounded-card border border-dashed',
        isDragging ? 'border-accent bg-accentTint' : 'border-white/20 bg-surface',
      )}
      onDragOver={handleDragOver}
      onDragLeave={() => setIsDragging(false)}
      onDrop={handleDrop}
    >
      <EmptyState
        icon={cloudUploadOutline}
        title="Drop a CSV file here"
        message="You’ll see a preview before anything is saved. Up to 5,000 rows and 5 MB."
        action={
          <FilePicker variant="primary" onPick={onPick}>
            Choose file
          </FilePicker>
        }
      />
    </div>
  );
}
