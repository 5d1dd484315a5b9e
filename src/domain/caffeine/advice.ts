import { sumBy } from 'es-toolkit/math/sumBy';

import { computeWhatIf, createInstantDose, type Forecast } from './forecast';
import { MAX_DOSE_MG } from './limits';
import { getNextMark, type Dose } from './model';
import { computeNightLevel } from './night';
import { getDayStart, type Instant } from '../time';

/** What logging one more dose would do. */
export interface Verdict {
  sleep:
    | { kind: 'caffeineFree' | 'fits' }
    | { kind: 'activeAtBedtime' | 'peaksAfterBedtime'; levelMg: number };
  /** The daily limit, if the dose would take its day's total past it. */
  exceededLimitMg: number | null;
}

export function filterByDay<T extends Dose>(doses: readonly T[], day: Instant): T[] {
  const dayStart = getDayStart(day);
  const nextDayStart = getDayStart(day, 1);
  return doses.filter(({ takenAt }) => takenAt >= dayStart && takenAt < nextDayStart);
}

export function sumCaffeine(doses: readonly Pick<Dose, 'caffeineMg'>[]): number {
  return sumBy(doses, (dose) => dose.caffeineMg);
}

/** What is left of the daily limit on `day`. Negative once the limit is passed. */
function getRemainingLimitMg(forecast: Forecast, day: Instant = forecast.now): number {
  return forecast.settings.dailyLimitMg - sumCaffeine(filterByDay(forecast.doses, day));
}

function assessSleep(forecast: Forecast, dose: Dose): Verdict['sleep'] {
  const { hasWarning, doses, settings, bedtimeAt, bedtimeMg, upcomingPeak } = computeWhatIf(
    forecast,
    dose,
  );
  if (!hasWarning) return { kind: 'fits' };
  const nightMg = computeNightLevel(doses, settings.halfLifeH, bedtimeAt);
  // A drink in the last minutes of the night crosses the threshold only after the night has ended.
  const peaksAfterNight =
    nightMg <= settings.thresholdMg && upcomingPeak && upcomingPeak.time > bedtimeAt;
  const levelMg = peaksAfterNight ? upcomingPeak.levelMg : nightMg;
  const isRising = Math.round(levelMg) > Math.round(bedtimeMg);
  return { kind: isRising ? 'peaksAfterBedtime' : 'activeAtBedtime', levelMg };
}

export function assessDose(forecast: Forecast, dose: Dose): Verdict {
  if (dose.caffeineMg === 0) return { sleep: { kind: 'caffeineFree' }, exceededLimitMg: null };
  const exceedsLimit = dose.caffeineMg > getRemainingLimitMg(forecast, dose.takenAt);
  return {
    sleep: assessSleep(forecast, dose),
    exceededLimitMg: exceedsLimit ? forecast.settings.dailyLimitMg : null,
  };
}

export function assessDrinkNow(forecast: Forecast, caffeineMg: number): Verdict {
  return assessDose(forecast, createInstantDose(caffeineMg, forecast.now));
}

/** Whether the app may suggest drinking `caffeineMg` now: it fits and stays within the daily limit. */
export function isAdvisable(forecast: Forecast, caffeineMg: number): boolean {
  const { sleep, exceededLimitMg } = assessDrinkNow(forecast, caffeineMg);
  return exceededLimitMg === null && (sleep.kind === 'fits' || sleep.kind === 'caffeineFree');
}

function fitsSleep(forecast: Forecast, caffeineMg: number, takenAt: Instant): boolean {
  return !computeWhatIf(forecast, createInstantDose(caffeineMg, takenAt)).hasWarning;
}

/** The largest whole dose that fits now, for sleep alone. */
export function findHeadroomMg(forecast: Forecast): number {
  let lowMg = 0;
  let highMg = MAX_DOSE_MG;
  while (lowMg < highMg) {
    const middleMg = Math.ceil((lowMg + highMg) / 2);
    if (fitsSleep(forecast, middleMg, forecast.now)) lowMg = middleMg;
    else highMg = middleMg - 1;
  }
  return lowMg;
}

/** The last of now and the marks up to bedtime at which `caffeineMg` still fits, for sleep alone. */
export function findLastCall(forecast: Forecast, caffeineMg: number): Instant | null {
  if (!fitsSleep(forecast, caffeineMg, forecast.now)) return null;
  let lastCall = forecast.now;
  for (let mark = getNextMark(lastCall); mark <= forecast.bedtimeAt; mark = getNextMark(mark)) {
    if (!fitsSleep(forecast, caffeineMg, mark)) break;
    lastCall = mark;
  }
  return lastCall;
}

/** The answer to "can I have another?", within both the sleep threshold and the daily limit. */
export interface Allowance {
  headroomMg: number;
  /** `null` if the usual drink is no longer advisable, or there is none. */
  lastCallAt: Instant | null;
  limitedBy: 'sleep' | 'dailyLimit';
}

export function computeAllowance(forecast: Forecast, usualMg: number | undefined): Allowance {
  const sleepHeadroomMg = findHeadroomMg(forecast);
  const remainingMg = Math.max(getRemainingLimitMg(forecast), 0);
  const isUsualWithinLimit = usualMg !== undefined && usualMg <= remainingMg;
  return {
    headroomMg: Math.min(sleepHeadroomMg, Math.floor(remainingMg)),
    lastCallAt: isUsualWithinLimit ? findLastCall(forecast, usualMg) : null,
    limitedBy: remainingMg < sleepHeadroomMg ? 'dailyLimit' : 'sleep',
  };
}
