import { takeWhile } from 'es-toolkit/array/takeWhile';
import { clamp } from 'es-toolkit/math/clamp';
import { round } from 'es-toolkit/math/round';

import {
  type Direction,
  findFault,
  getActualRatio,
  getGrindVerdict,
  getRatioVerdict,
} from './coach-diagnosis';
import { calculateStep } from './coach-step';
import type { Recipe } from './recipe-schema';
import type { BrewSession } from './session-schema';

const INITIAL_STEP_CLICKS = 3;
const FINEST_SETTING = 0;

/** A grinder's range is unknown, so this much travel with an unchanged taste is its limit. */
const MAX_TRAVEL_CLICKS = 9;

/** A whole point would be two thirds of espresso's range. */
const INITIAL_RATIO_STEP = { totalWater: 1, beverageOut: 0.5 };
const MIN_RATIO_STEP = 0.1;

const TEMP_STEP_C = 2;
const MAX_TEMP_OFFSET_C = 4;
const BOILING_POINT_C = 100;

export interface BrewHistory {
  recipe: Recipe;
  latest: BrewSession;
  /** The sessions before `latest`, newest first. */
  earlier: readonly BrewSession[];
}

export type Adjustment = { direction: Direction; isReversal: boolean } & (
  | { parameter: 'grinderSetting'; value: number | null; clicks: number }
  | { parameter: 'ratio' | 'tempC'; value: number }
);

/**
 * Clicks moved in `direction` without changing the taste. Shot-time faults do not count: the time
 * shows that the grind is still wrong, however far it has moved.
 */
function getTravelClicks({ latest, earlier }: BrewHistory, direction: Direction): number {
  const fault = findFault(latest);
  if (fault !== 'sour' && fault !== 'bitter') return 0;
  const judged = earlier.filter((session) => getGrindVerdict(session) !== null);
  const unchanged = takeWhile(judged, (session) => findFault(session) === fault);
  // Without a `grinderSetting`, assume that each earlier suggestion was followed.
  if (latest.grinderSetting === null) return unchanged.length * INITIAL_STEP_CLICKS;
  const settings = unchanged.map((session) => session.grinderSetting);
  const startSetting = settings.filter((setting) => setting !== null).pop();
  return startSetting === undefined ? 0 : (latest.grinderSetting - startSetting) * direction;
}

/** Returns `null` when the grind cannot usefully move in `direction`. */
export function adjustGrind(
  history: BrewHistory,
  direction: Direction,
  maxClicks = INITIAL_STEP_CLICKS,
): Adjustment | null {
  if (getTravelClicks(history, direction) >= MAX_TRAVEL_CLICKS) return null;

  const setting = history.latest.grinderSetting;
  const observations = history.earlier.map((session) => ({
    value: session.grinderSetting,
    verdict: getGrindVerdict(session),
  }));
  const { size, isReversal } = calculateStep(setting, direction, observations, INITIAL_STEP_CLICKS);
  // Adjacent settings had opposite verdicts, so no setting lies between them.
  if (isReversal && size < 1) return null;

  const availableClicks =
    setting !== null && direction < 0 ? Math.floor(setting - FINEST_SETTING) : Infinity;
  const clicks = Math.min(Math.ceil(size), maxClicks, availableClicks);
  if (clicks < 1) return null;

  const value = setting === null ? null : round(setting + direction * clicks, 2);
  return { parameter: 'grinderSetting', value, clicks, direction, isReversal };
}

/** Returns `null` when the recipe's ratio range ends in `direction`. */
export function adjustRatio(
  { recipe, latest, earlier }: BrewHistory,
  direction: Direction,
): Adjustment | null {
  const ratio = getActualRatio(latest);
  const observations = earlier.map((session) => ({
    value: getActualRatio(session),
    verdict: getRatioVerdict(session),
  }));
  const initialSize = INITIAL_RATIO_STEP[recipe.ratioBasis];
  const { size, isReversal } = calculateStep(ratio, direction, observations, initialSize);
  const target = round(ratio + direction * Math.max(size, MIN_RATIO_STEP), 1);
  const value = clamp(target, recipe.ratioMin, recipe.ratioMax);
  if ((value - ratio) * direction < MIN_RATIO_STEP / 2) return null;
  return { parameter: 'ratio', value, direction, isReversal };
}

/** Returns `null` at room temperature, or when `tempC` is at its limit in `direction`. */
export function adjustTemperature(
  { recipe, latest }: BrewHistory,
  direction: Direction,
): Adjustment | null {
  if (recipe.tempC === null || latest.tempC === null) return null;
  const value = clamp(
    latest.tempC + direction * TEMP_STEP_C,
    Math.max(recipe.tempC - MAX_TEMP_OFFSET_C, 0),
    Math.min(recipe.tempC + MAX_TEMP_OFFSET_C, BOILING_POINT_C),
  );
  if ((value - latest.tempC) * direction < TEMP_STEP_C / 2) return null;
  return { parameter: 'tempC', value, direction, isReversal: false };
}
