import { useRef } from 'react';

import Button from '../common/Button';

export default function FilePicker({ variant, onPick, children }) {
  const inputRef = useRef(null);

  function handleChange({ target }) {
    const [file] = target.files;
    // Cleared, so that choosing the same file after correcting it fires another change event.
    target.value = '';
    if (file) onPick(file);
  }

  return (
    <>
      <input ref={inputRef} type="file" accept=".csv,text/csv" hidden onChange={handleChange} />
      <Button variant={variant} onClick={() => inputRef.current.click()}>
        {children}
      </Button>
    </>
  );
}
