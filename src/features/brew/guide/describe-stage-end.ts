import { formatDay, type Formatters } from '../../../domain/formatters';
import { getDayStart, type Instant } from '../../../domain/time';

/** "Ends at 12:00", with the day unless it is today. */
export function describeStageEnd(endAt: Instant, now: Instant, { formatTime }: Formatters): string {
  const sentence = `Ends at ${formatTime(endAt)}`;
  if (endAt < getDayStart(now, 1)) return sentence;
  return endAt < getDayStart(now, 2)
    ? `${sentence} tomorrow`
    : `${sentence} on ${formatDay(endAt, now)}`;
}
