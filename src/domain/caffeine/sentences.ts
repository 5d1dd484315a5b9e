import { format } from 'date-fns/format';

import type { Allowance, Verdict } from './advice';
import { TIMELINE_RADIUS_MS, type Forecast } from './forecast';
import type { Portion } from './schema';
import { formatDay, formatMg, type Formatters } from '../formatters';

/** EFSA's guidance for one dose. A larger headroom is never shown as a figure. */
const MAX_STATED_HEADROOM_MG = 200;

const PROPER_NOUN_PATTERN =
  /[A-Z].*[A-Z]|^(Chemex|English|French|Irish|Japanese|Turkish|Vietnamese)/;

type TimeFormatter = Pick<Formatters, 'formatTime'>;

/** `name` as it reads in the middle of a sentence: "flat white", but "Red Bull". */
export function toMidSentenceName(name: string): string {
  return PROPER_NOUN_PATTERN.test(name) ? name : name.toLowerCase();
}

function addIndefiniteArticle(name: string): string {
  return `${/^[aeiou]/i.test(name) ? 'an' : 'a'} ${toMidSentenceName(name)}`;
}

export function describeSleepTime(
  { sleepFriendlyAt, settings, now }: Forecast,
  { formatTime }: TimeFormatter,
): string {
  if (sleepFriendlyAt === null) return 'Already sleep-friendly';
  const sentence = `Below ${settings.thresholdMg} mg at ${formatTime(sleepFriendlyAt)}`;
  return sleepFriendlyAt - now > TIMELINE_RADIUS_MS
    ? `${sentence} on ${format(sleepFriendlyAt, 'EEEE')}`
    : sentence;
}

export function describeWarning(forecast: Forecast): string | null {
  if (!forecast.hasWarning) return null;
  return forecast.now > forecast.bedtimeAt
    ? `${formatMg(forecast.activeMg)} still active now`
    : `${formatMg(forecast.bedtimeMg)} still active at bedtime`;
}

export function describeRise(
  { upcomingPeak }: Forecast,
  { formatTime }: TimeFormatter,
): string | null {
  return (
    upcomingPeak &&
    `Rising to ${formatMg(upcomingPeak.levelMg)} by ${formatTime(upcomingPeak.time)}`
  );
}

/** Names the bedtime that the forecast means. */
export function describeBedtime(
  { bedtimeAt, now }: Forecast,
  { formatTime }: TimeFormatter,
): string {
  if (now > bedtimeAt) return `Bedtime was at ${formatTime(bedtimeAt)}`;
  const hour = new Date(bedtimeAt).getHours();
  const isAtNight = hour >= 18 || hour < 5;
  const day = isAtNight ? 'tonight' : formatDay(bedtimeAt, now).toLowerCase();
  return `Bedtime ${day}, ${formatTime(bedtimeAt)}`;
}

export function describeSleepVerdict(sleep: Verdict['sleep']): string {
  switch (sleep.kind) {
    case 'caffeineFree':
      return 'Adds no caffeine';
    case 'fits':
      return 'Fine for sleep';
    case 'activeAtBedtime':
      return `Leaves ${formatMg(sleep.levelMg)} at bedtime`;
    case 'peaksAfterBedtime':
      return `Peaks at ${formatMg(sleep.levelMg)} after bedtime`;
  }
}

export function describeAllowance(
  { headroomMg, lastCallAt, limitedBy }: Allowance,
  usualDrink: Portion | undefined,
  { formatTime }: TimeFormatter,
): string {
  if (headroomMg === 0) {
    return limitedBy === 'sleep' ? 'No room for more caffeine before bed' : 'Daily limit reached';
  }
  const room =
    headroomMg > MAX_STATED_HEADROOM_MG ? 'room for another cup' : `room for ${headroomMg} mg now`;
  if (!usualDrink) return `There is ${room}`;

  const drink = addIndefiniteArticle(usualDrink.name);
  if (lastCallAt !== null) return `Last call for ${drink}: ${formatTime(lastCallAt)} · ${room}`;
  const refusal = limitedBy === 'sleep' ? 'Too late' : 'Too near your daily limit';
  return `${refusal} for ${drink} · ${room}`;
}
