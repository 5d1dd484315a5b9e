import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect, useLayoutEffect, useState, type ReactNode } from 'react';

import { RecoveryScreen } from './recovery-screen';
import { observeSettings } from '../data/settings';
import type { Store } from '../data/store';
import type { Services } from '../domain/services';
import { DEFAULT_SETTINGS } from '../domain/settings/defaults';
import type { Settings } from '../domain/settings/schema';
import { SettingsContext, StoreContext, useServices } from '../state/contexts';
import { applyTheme } from '../ui/theme';

interface StoreState {
  store?: Store;
  settings?: Settings;
  error?: unknown;
}

/** Nothing may buzz before the user's choice is known. */
const SETTINGS_WHILE_LOADING: Settings = { ...DEFAULT_SETTINGS, haptics: false };

// The splash stays until the stored theme is known, so the first screen never flashes.
void preventAutoHideAsync();

// RxDB refuses to open a database that is still closing, as when Android recreates the activity.
let previousClose = Promise.resolve();

/** Opens the store and reports each state of it. Returns the function that closes it. */
function connectStore(services: Services, onChange: (state: StoreState) => void): () => void {
  const handleError = (error: unknown): void => onChange({ error });
  // Imported here so that RxDB loads after the first screen has rendered.
  const storeModule = import('../data/store');
  const opening = previousClose.then(async () => (await storeModule).openStore(services));
  opening.then((store) => {
    // The subscription ends when the store closes.
    observeSettings(store).subscribe({
      next: (settings) => onChange({ store, settings }),
      error: handleError,
    });
  }, handleError);
  return () => {
    previousClose = opening
      .then(async (store) => (await storeModule).closeStore(store))
      .catch(() => {});
  };
}

/** Opens the database while `children` render. It provides the store together with its settings. */
export function StoreProvider({ children }: { children: ReactNode }): ReactNode {
  const services = useServices();
  const [attemptCount, setAttemptCount] = useState(1);
  const [{ store, settings, error }, setState] = useState<StoreState>({});

  useEffect(() => connectStore(services, setState), [services, attemptCount]);

  const theme = settings?.theme;
  useLayoutEffect(() => {
    if (!theme) return;
    applyTheme(theme);
    hideSplashScreen();
  }, [theme]);

  function retryOpen(): void {
    setState({});
    setAttemptCount(attemptCount + 1);
  }

  if (error)
    return <RecoveryScreen title="Couldn't open your data" error={error} onRetry={retryOpen} />;
  return (
    <StoreContext value={store ?? null}>
      <SettingsContext value={settings ?? SETTINGS_WHILE_LOADING}>{children}</SettingsContext>
    </StoreContext>
  );
}
