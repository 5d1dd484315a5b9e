import { useServices, useSettings } from './contexts';
import type { Haptics } from '../domain/services';

const DISABLED_HAPTICS: Haptics = { playTick: () => {}, playBuzz: () => {} };

export function useHaptics(): Haptics {
  const { haptics } = useServices();
  return useSettings().haptics ? haptics : DISABLED_HAPTICS;
}
