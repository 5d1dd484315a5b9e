import { preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';

import { RecoveryScreen } from './recovery-screen';
import { observeSettings } from '../data/settings';
import { closeStore, openStore, type Store } from '../data/store';
import { SettingsContext, StoreContext, useServices } from '../state/contexts';
import { useLiveQuery } from '../state/use-live-query';
import { applyTheme } from '../ui/theme';

// The splash stays until the stored theme is known, so the first screen never flashes.
void preventAutoHideAsync();

// RxDB refuses to open a database that is still closing, as when Android recreates the activity.
let previousClose = Promise.resolve();

/** Opens the database, and renders `children` once it and the settings are ready. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [result, setResult] = useState<{ store: Store } | { error: unknown }>();

  useEffect(() => {
    const opening = previousClose.then(() => openStore(services));
    opening.then(
      (store) => setResult({ store }),
      (error: unknown) => setResult({ error }),
    );
    return () => {
      previousClose = opening.then(closeStore).catch(() => {});
    };
  }, [services, attemptCount]);

  function retryOpen(): void {
    setResult(undefined);
    setAttemptCount(attemptCount + 1);
  }

  if (!result) return null;
  if ('error' in result) {
    return (
      <RecoveryScreen title="Couldn't open your data" error={result.error} onRetry={retryOpen} />
    );
  }
  return (
    <StoreContext value={result.store}>
      <SettingsProvider>{children}</SettingsProvider>
    </StoreContext>
  );
}

function SettingsProvider({ children }: { children: ReactNode }): ReactNode {
  const settings = useLiveQuery(observeSettings);
  const theme = settings?.theme;
  useLayoutEffect(() => {
    if (theme) applyTheme(theme);
  }, [theme]);
  return settings && <SettingsContext value={settings}>{children}</SettingsContext>;
}
