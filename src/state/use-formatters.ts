import { useSyncExternalStore } from 'react';

import { useServices, useSettings } from './contexts';
import { createFormatters, type Formatters } from '../domain/formatters';

export function useFormatters(): Formatters {
  const { clock, uses24HourClock: getUses24HourClock } = useServices();
  const { tempUnit, volumeUnit } = useSettings();
  const uses24HourClock = useSyncExternalStore(clock.addResumeListener, getUses24HourClock);
  return createFormatters({ tempUnit, volumeUnit, uses24HourClock });
}
