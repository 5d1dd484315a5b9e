import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { parseISO } from 'date-fns/parseISO';
import { maxBy } from 'es-toolkit/array/maxBy';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Bean, BrewSession } from './session-schema';
import type { Instant } from '../time';

interface BeanUsage {
  daysSinceRoast: number | null;
  remainingG: number | null;
  bestSession: BrewSession | undefined;
}

/** `sessions` are the bean's brews, newest first, so the newest wins a tie for best. */
export function computeBeanUsage(
  bean: Bean,
  sessions: readonly BrewSession[],
  now: Instant,
): BeanUsage {
  const usedG = sumBy(sessions, (session) => session.doseG);
  const ratedSessions = sessions.filter((session) => session.rating !== null);
  return {
    daysSinceRoast:
      bean.roastDate === null ? null : differenceInCalendarDays(now, parseISO(bean.roastDate)),
    remainingG: bean.bagWeightG === null ? null : Math.max(bean.bagWeightG - usedG, 0),
    bestSession: maxBy(ratedSessions, (session) => session.rating ?? 0),
  };
}
