import { useRef } from 'react';

import { useServices } from './contexts';
import { useFeedback } from './feedback';
import type { PickedFile } from '../domain/files';

// A file is not serializable, so it cannot be a route parameter. It waits here between the picker
// in Settings and the first render of the Import screen.
let pendingFile: PickedFile | null = null;

export function getPendingFile(): PickedFile | null {
  return pendingFile;
}

export function setPendingFile(file: PickedFile | null): void {
  pendingFile = file;
}

/** Returns a function that opens the file picker and calls `onPick` unless the user cancels. */
export function useFilePicker(onPick: (file: PickedFile) => void): () => Promise<void> {
  const { files } = useServices();
  const { showToast } = useFeedback();
  const openRequestCount = useRef(0);

  return async () => {
    openRequestCount.current += 1;
    try {
      const file = await files.pickFile();
      if (file) onPick(file);
    } catch (error) {
      console.warn('pickFile failed', error);
      // After a double tap, a phone rejects the second request while the first picker is open.
      if (openRequestCount.current === 1)
        showToast({ message: "Couldn't open that file, try again" });
    }
    openRequestCount.current -= 1;
  };
}
