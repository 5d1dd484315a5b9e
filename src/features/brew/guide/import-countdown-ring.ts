import type * as RingModule from './countdown-ring';

export function importCountdownRing(): Promise<typeof RingModule> {
  return import('./countdown-ring');
}
