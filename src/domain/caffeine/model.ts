import { sumBy } from 'es-toolkit/math/sumBy';

import type { Intake } from './schema';
import { HOUR_MS, MINUTE_MS, type Instant } from '../time';

export type Dose = Pick<Intake, 'caffeineMg' | 'takenAt' | 'sipMinutes'>;

export interface Sample {
  time: Instant;
  levelMg: number;
}

const SAMPLE_INTERVAL_MS = 10 * MINUTE_MS;

const ABSORPTION_RATE_PER_MS = 4 / HOUR_MS;

function getEliminationRate(halfLifeH: number): number {
  return Math.LN2 / (halfLifeH * HOUR_MS);
}

/** The formula's factor ka / (ka − ke). */
function getAmplitude(halfLifeH: number): number {
  return ABSORPTION_RATE_PER_MS / (ABSORPTION_RATE_PER_MS - getEliminationRate(halfLifeH));
}

function getDoseEnd(dose: Dose): Instant {
  return dose.takenAt + dose.sipMinutes * MINUTE_MS;
}

/** D·e^(−rate·t). For a sipped dose, its integral over the part consumed by `time`. */
function computeDecayTerm(dose: Dose, rate: number, time: Instant): number {
  if (time < dose.takenAt) return 0;
  const decaySinceStart = Math.exp(-rate * (time - dose.takenAt));
  if (dose.sipMinutes === 0) return dose.caffeineMg * decaySinceStart;
  const decaySinceEnd = Math.exp(-rate * Math.max(time - getDoseEnd(dose), 0));
  const mgPerMs = dose.caffeineMg / (dose.sipMinutes * MINUTE_MS);
  return (mgPerMs * (decaySinceEnd - decaySinceStart)) / rate;
}

/** Active caffeine at `time`: the sum over `doses` of D·ka/(ka − ke)·(e^(−ke·t) − e^(−ka·t)). */
export function computeLevel(doses: readonly Dose[], halfLifeH: number, time: Instant): number {
  return sampleLevels(doses, halfLifeH, time, time)[0]?.levelMg ?? 0;
}

/**
 * The level every `SAMPLE_INTERVAL_MS` from `start` to `end`, inclusive. Once a dose is consumed,
 * both of its terms shrink by a fixed factor per sample, so all consumed doses share two running
 * sums and the cost is doses + samples, not doses × samples.
 */
export function sampleLevels(
  doses: readonly Dose[],
  halfLifeH: number,
  start: Instant,
  end: Instant,
): Sample[] {
  const eliminationRate = getEliminationRate(halfLifeH);
  const eliminationStep = Math.exp(-eliminationRate * SAMPLE_INTERVAL_MS);
  const absorptionStep = Math.exp(-ABSORPTION_RATE_PER_MS * SAMPLE_INTERVAL_MS);
  const amplitude = getAmplitude(halfLifeH);

  const upcomingDoses = [...doses].sort((first, second) => second.takenAt - first.takenAt);
  let openDoses: Dose[] = [];
  let eliminationSum = 0;
  let absorptionSum = 0;
  const samples: Sample[] = [];

  for (let time = start; time <= end; time += SAMPLE_INTERVAL_MS) {
    while ((upcomingDoses.at(-1)?.takenAt ?? Infinity) <= time) {
      openDoses.push(...upcomingDoses.splice(-1));
    }
    let difference = eliminationSum - absorptionSum;
    for (const dose of openDoses) {
      const eliminationTerm = computeDecayTerm(dose, eliminationRate, time);
      const absorptionTerm = computeDecayTerm(dose, ABSORPTION_RATE_PER_MS, time);
      difference += eliminationTerm - absorptionTerm;
      if (getDoseEnd(dose) <= time) {
        eliminationSum += eliminationTerm;
        absorptionSum += absorptionTerm;
      }
    }
    if (openDoses.length > 0) openDoses = openDoses.filter((dose) => getDoseEnd(dose) > time);
    samples.push({ time, levelMg: amplitude * difference });
    eliminationSum *= eliminationStep;
    absorptionSum *= absorptionStep;
  }
  return samples;
}

/** A time from which the level is certain to stay at or below `levelMg`. */
export function getClearanceBound(
  doses: readonly Dose[],
  halfLifeH: number,
  levelMg: number,
): Instant {
  const lastDoseEnd = doses.reduce((latest, dose) => Math.max(latest, getDoseEnd(dose)), 0);
  const rate = getEliminationRate(halfLifeH);
  const upperBoundMg =
    getAmplitude(halfLifeH) * sumBy(doses, (dose) => computeDecayTerm(dose, rate, lastDoseEnd));
  return lastDoseEnd + Math.max(Math.log(upperBoundMg / levelMg) / rate, 0);
}

/** The latest 10-minute mark of the local clock at or before `time`. */
export function floorToMark(time: Instant): Instant {
  const localTime = time - new Date(time).getTimezoneOffset() * MINUTE_MS;
  return time - (localTime % SAMPLE_INTERVAL_MS);
}

export function getNextMark(time: Instant): Instant {
  return floorToMark(time) + SAMPLE_INTERVAL_MS;
}
