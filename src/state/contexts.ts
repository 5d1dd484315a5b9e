import { createContext, use, useState, type Context } from 'react';

import type { Store } from '../data/store';
import type { Services } from '../domain/services';
import type { Settings } from '../domain/settings/schema';

export const ServicesContext = createContext<Services | null>(null);
/** `null` until the database is open. */
export const StoreContext = createContext<Store | null>(null);
export const SettingsContext = createContext<Settings | null>(null);

export function useRequiredContext<T>(context: Context<T | null>, contextName: string): T {
  const value = use(context);
  if (value === null) throw new Error(`${contextName} has no provider`);
  return value;
}

export function useServices(): Services {
  return useRequiredContext(ServicesContext, 'ServicesContext');
}

export function useStore(): Store {
  return useRequiredContext(StoreContext, 'StoreContext');
}

export function useSettings(): Settings {
  return useRequiredContext(SettingsContext, 'SettingsContext');
}

/** The settings as they were on mount. A form's typed text must keep the unit it was typed in. */
export function useInitialSettings(): Settings {
  return useState(useSettings())[0];
}
