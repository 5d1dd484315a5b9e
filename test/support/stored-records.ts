import type { RxCollection } from 'rxdb/plugins/core';

import type { Collections } from '../../src/data/collections';
import { toRecord } from '../../src/data/records';
import type { Store } from '../../src/data/store';
import type { Recipe } from '../../src/domain/brew/recipe-schema';
import type { BrewSession } from '../../src/domain/brew/session-schema';
import type { Intake } from '../../src/domain/caffeine/schema';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import { HOUR_MS, MINUTE_MS } from '../../src/domain/time';

type RecordsByCollection = {
  [Name in keyof Collections]: Parameters<Collections[Name]['bulkInsert']>[0];
};

export const NEWEST_TIME = Date.UTC(2027, 0, 12, 9);

const TIMESTAMPS = { createdAt: NEWEST_TIME, updatedAt: NEWEST_TIME };

const RECIPE: Recipe = {
  id: 'recipe-0',
  name: 'Morning cone',
  method: 'pourover',
  brewer: 'V60',
  defaultDoseG: 15,
  doseMinG: 5,
  doseMaxG: 100,
  defaultRatio: 16,
  ratioMin: 14,
  ratioMax: 18,
  ratioBasis: 'totalWater',
  tempC: 94,
  grind: 'medium-fine',
  steps: [
    { title: 'Bloom', text: 'Wet the grounds.', seconds: 45, waterFraction: 0.2, pourSeconds: 10 },
    { title: 'Pour', text: 'Pour the rest.', seconds: 135, waterFraction: 1, waitsForTap: true },
  ],
  capacityG: null,
  glassMl: null,
  summary: '',
  credit: null,
};

/** Each `index` is one hour older than the one before it. */
export function buildIndexedIntake(index: number, overrides: Partial<Intake> = {}): Intake {
  return {
    ...TIMESTAMPS,
    id: `intake-${index}`,
    drinkId: 'espresso',
    name: 'Espresso',
    caffeineMg: 63,
    volumeMl: 30,
    takenAt: NEWEST_TIME - index * HOUR_MS,
    sipMinutes: 0,
    ...overrides,
  };
}

export function buildIndexedIntakes(count: number, overrides: Partial<Intake> = {}): Intake[] {
  return Array.from({ length: count }, (_, index) => buildIndexedIntake(index, overrides));
}

/** Each `index` is one hour older than the one before it. */
export function buildIndexedSession(
  index: number,
  overrides: Partial<BrewSession> = {},
): BrewSession {
  const finishedAt = NEWEST_TIME - index * HOUR_MS;
  return {
    id: `brew-${index}`,
    method: 'pourover',
    doseG: 18.5,
    waterG: 296,
    ratio: 16,
    tempC: 94,
    grind: 'medium-fine',
    startedAt: finishedAt - 3 * MINUTE_MS,
    finishedAt,
    updatedAt: finishedAt,
    rating: 4,
    note: '',
    recipeId: RECIPE.id,
    recipe: RECIPE,
    beanId: 'bean-0',
    bean: { name: 'Guji', roaster: 'Corner Roastery', kind: 'arabica' },
    grinderSetting: 22,
    brewSeconds: 180,
    yieldG: null,
    taste: 'balanced',
    strength: 'right',
    ...overrides,
  };
}

/** Records for every collection, newest first. `text` occurs in all but the settings. */
export function buildAllRecords(text: string): RecordsByCollection {
  const parameters = { doseG: 18.5, ratio: 16, tempC: 94, grinderSetting: 22, beanId: 'bean-0' };
  const results = [text, 'latte', 'americano', 'cortado'].map((drinkId, index) => ({
    drinkId,
    score: 90 - index,
  }));
  return {
    activeBrews: [
      {
        ...TIMESTAMPS,
        id: 'active-brew-0',
        recipe: { ...RECIPE, name: text },
        parameters,
        timer: {
          status: 'paused',
          completedStagesMs: [45_000],
          stageStartedAt: NEWEST_TIME + 45_000,
          pausedElapsedMs: 12_000,
          startedAt: NEWEST_TIME,
        },
      },
    ],
    beans: [
      {
        ...TIMESTAMPS,
        id: 'bean-0',
        name: text,
        roaster: 'Corner Roastery',
        roastDate: '2027-01-02',
        kind: 'arabica',
        bagWeightG: 250,
      },
    ],
    brewSessions: [
      buildIndexedSession(0, { note: text }),
      buildIndexedSession(1, { beanId: '', bean: null, rating: null }),
    ],
    brewSetups: [{ ...parameters, recipeId: text, updatedAt: NEWEST_TIME }],
    favourites: [{ id: 'favourite-0', drinkId: text, createdAt: NEWEST_TIME }],
    intakes: [
      buildIndexedIntake(0),
      buildIndexedIntake(1, { name: text, drinkId: null, volumeMl: null, sipMinutes: 30 }),
    ],
    myDrinks: [{ ...TIMESTAMPS, id: 'my-drink-0', name: text, caffeineMg: 92.5, volumeMl: 250 }],
    recipes: [{ ...RECIPE, ...TIMESTAMPS, name: text }],
    recommendations: [
      {
        id: 'recommendation-0',
        mood: 'tired',
        goal: 'focus',
        timeOfDay: 'morning',
        createdAt: NEWEST_TIME,
        results,
        preferences: ['coffeeOnly'],
      },
    ],
    settings: [
      {
        ...DEFAULT_SETTINGS,
        id: 'settings',
        halfLifeH: 6.5,
        bedtime: '22:15',
        updatedAt: NEWEST_TIME,
      },
    ],
  };
}

export async function insertAllRecords(store: Store, records: RecordsByCollection) {
  for (const [name, collection] of Object.entries<RxCollection>(store.database.collections)) {
    await collection.bulkInsert(records[name as keyof Collections]);
  }
}

/** Reads through the collection's first index, so the records are newest first. */
export async function readRecords<T>(collection: RxCollection<T>) {
  return (await collection.find().exec()).map(toRecord<T>);
}

export async function readAllRecords(store: Store) {
  const records: Record<string, unknown[]> = {};
  for (const [name, collection] of Object.entries<RxCollection>(store.database.collections)) {
    records[name] = await readRecords(collection);
  }
  return records;
}
