import { useServices } from './contexts';
import { useFeedback } from './feedback';
import { useWrite } from './use-write';
import { eraseUserData } from '../data/erase';
import { updateSettings } from '../data/settings';
import type { Settings } from '../domain/settings/schema';

export function useUpdateSettings(): (changes: Partial<Settings>) => void {
  const runWrite = useWrite();
  return (changes) => void runWrite((store) => updateSettings(store, changes));
}

/** The returned function asks first, and resolves to whether everything was deleted. */
export function useDeleteAllData(): () => Promise<boolean> {
  const { files } = useServices();
  const { requestConfirmation, showToast } = useFeedback();
  const runWrite = useWrite();

  return async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete all your data?',
      message:
        'Your log, favourites, history, brews, recipes and beans leave this device, and settings go back to their defaults. This cannot be undone.',
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    const outcome = await runWrite(async (store) => {
      await eraseUserData(store);
      await files.deleteTemporaryFiles();
    });
    if (outcome) showToast({ message: 'All your data was deleted' });
    return outcome !== null;
  };
}
