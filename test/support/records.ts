import { randomUUID } from 'node:crypto';

import { findRecipe } from '../../src/content/recipes';
import { getDefaultParameters } from '../../src/domain/brew/initial-parameters';
import { createSession } from '../../src/domain/brew/session';

/** `text` without an offset is local time. A time alone is on 12 January 2027. */
export function parseTime(text: string) {
  return new Date(text.includes('T') ? text : `2027-01-12T${text}`).getTime();
}

export function buildIntake(caffeineMg: number, time: string, overrides = {}) {
  const takenAt = parseTime(time);
  const stamps = { id: randomUUID(), createdAt: takenAt, updatedAt: takenAt };
  return {
    ...stamps,
    drinkId: null,
    name: 'Coffee',
    caffeineMg,
    volumeMl: null,
    takenAt,
    sipMinutes: 0,
    ...overrides,
  };
}

/** A brew of the bundled recipe `recipeId` at its defaults, finished at `time`. */
export function buildSession(recipeId: string, time: string, overrides = {}) {
  const recipe = findRecipe(recipeId);
  const completedStagesMs = recipe.steps.map((step) => step.seconds * 1000);
  const timer = { completedStagesMs, startedAt: parseTime(time), stageStartedAt: parseTime(time) };
  const brew = { id: randomUUID(), recipe, parameters: getDefaultParameters(recipe), timer };
  return { ...createSession(brew, null), ...overrides };
}

export function buildBean(overrides = {}) {
  const stamps = { id: randomUUID(), createdAt: 1, updatedAt: 1 };
  return {
    ...stamps,
    name: 'Kochere',
    roaster: 'Corner Roastery',
    roastDate: '2027-01-02',
    kind: 'arabica',
    bagWeightG: 250,
    ...overrides,
  };
}

/** A user recipe with stages of 45, 30 and 60 seconds. */
export function buildRecipe(overrides = {}) {
  const steps = [45, 30, 60].map((seconds, index) => ({
    title: `Stage ${index + 1}`,
    text: 'Pour.',
    seconds,
    waterFraction: (index + 1) / 3,
  }));
  return {
    ...findRecipe('pourover'),
    id: randomUUID(),
    createdAt: 1,
    updatedAt: 1,
    name: 'Three pours',
    steps,
    ...overrides,
  };
}

export function buildRecommendation(drinkIds: string[], overrides = {}) {
  const results = drinkIds.map((drinkId, index) => ({ drinkId, score: 90 - index }));
  return {
    id: randomUUID(),
    mood: 'tired',
    goal: 'focus',
    timeOfDay: 'morning',
    createdAt: parseTime('08:00'),
    results,
    ...overrides,
  };
}
