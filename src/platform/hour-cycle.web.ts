import { once } from 'es-toolkit/function/once';

/** A browser exposes no clock setting, only its locale's convention. */
export const uses24HourClock: () => boolean = once(
  () => !new Intl.DateTimeFormat(undefined, { hour: 'numeric' }).resolvedOptions().hour12,
);
