import { randomUUID } from 'expo-crypto';

import type { Services } from '../domain/services';
import { playChime } from '../platform/chime';
import { clock, waitUntilIdle } from '../platform/clock';
import { files } from '../platform/files';
import { haptics } from '../platform/haptics';
import { uses24HourClock } from '../platform/hour-cycle';
import { acquireWakeLock } from '../platform/wake-lock';

export const deviceServices: Services = {
  acquireWakeLock,
  clock,
  createId: randomUUID,
  files,
  haptics,
  openStorage: async () => (await import('./open-storage')).openStorage(),
  playChime,
  uses24HourClock,
  waitUntilIdle,
};
