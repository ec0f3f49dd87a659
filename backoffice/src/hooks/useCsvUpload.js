import { useState } from 'react';
import { v4 as createId } from 'uuid';

const MAX_FILE_BYTES = 5 * 1024 * 1024;

/** Holds the bytes of a chosen file, so that the import stores exactly what the preview showed. */
export function useCsvUpload() {
  const [{ upload, errorMessage }, setState] = useState({});

  async function readFile(file) {
    if (file.size === 0) {
      setState({ errorMessage: `${file.name} is empty.` });
      return;
    }
    if (file.size > MAX_FILE_BYTES) {
      setState({ errorMessage: `${file.name} is larger than 5 MB. Split it into smaller files.` });
      return;
    }
    try {
      setState({ upload: { id: createId(), name: file.name, content: await file.arrayBuffer() } });
    } catch {
      setState({ errorMessage: `${file.name} couldn’t be read. Choose it again.` });
    }
  }

  return { upload, errorMessage, readFile };
}
