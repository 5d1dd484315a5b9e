import { IDBCursor } from 'fake-indexeddb';
import { firstValueFrom, type Observable } from 'rxjs';

import type { Collections } from '../../src/data/collections';
import { observeNewest, observePages, observeRange } from '../../src/data/records';
import type { Services } from '../../src/domain/services';
import { HOUR_MS } from '../../src/domain/time';
import { createBrowserStorage } from '../support/browser-storage';
import { buildIndexedSession, buildIndexedIntakes, NEWEST_TIME } from '../support/stored-records';
import { createTestStorage } from '../support/test-storage';
import { openTestStore } from '../support/test-store';

const RECORD_COUNT = 200;
const FROM = NEWEST_TIME - 60 * HOUR_MS;
const BEFORE = NEWEST_TIME - 20 * HOUR_MS;

// How SQLite prints an index search on `_deleted`, optionally a filter field, and the time.
const TIME_SEARCH = '(<expr>=? AND <expr>>? AND <expr><?)';
const FILTERED_SEARCH = '(<expr>=? AND <expr>=? AND <expr>>? AND <expr><?)';

interface QueryCase {
  name: string;
  observeQuery(collections: Collections): Observable<unknown>;
  resultCount: number;
  indexSearch: string;
}

const QUERY_CASES: QueryCase[] = [
  {
    name: 'the newest intakes',
    observeQuery: ({ intakes }) => observeNewest(intakes, 10),
    resultCount: 10,
    indexSearch: TIME_SEARCH,
  },
  {
    name: 'a range of intakes',
    observeQuery: ({ intakes }) => observeRange(intakes, FROM, BEFORE),
    resultCount: 40,
    indexSearch: TIME_SEARCH,
  },
  {
    name: 'two pages of brews',
    observeQuery: ({ brewSessions }) => observePages(brewSessions, [NEWEST_TIME - 49 * HOUR_MS]),
    resultCount: 100,
    indexSearch: TIME_SEARCH,
  },
  {
    name: 'the newest brews of a recipe',
    observeQuery: ({ brewSessions }) => observeNewest(brewSessions, 10, { recipeId: 'recipe-1' }),
    resultCount: 10,
    indexSearch: FILTERED_SEARCH,
  },
  {
    name: 'a range of brews of a bean',
    observeQuery: ({ brewSessions }) =>
      observeRange(brewSessions, FROM, BEFORE, { beanId: 'bean-1' }),
    resultCount: 8,
    indexSearch: FILTERED_SEARCH,
  },
];

async function openFilledDatabase(storage: Pick<Services, 'openStorage'>) {
  const { database } = await openTestStore({ storage });
  await database.intakes.bulkInsert(buildIndexedIntakes(RECORD_COUNT));
  await database.brewSessions.bulkInsert(
    Array.from({ length: RECORD_COUNT }, (_, index) =>
      buildIndexedSession(index, { recipeId: `recipe-${index % 4}`, beanId: `bean-${index % 5}` }),
    ),
  );
  return database;
}

afterEach(() => {
  jest.restoreAllMocks();
});

describe.each(QUERY_CASES)('$name', ({ observeQuery, resultCount, indexSearch }) => {
  test('SQLite searches one index range and does not sort', async () => {
    const storage = createTestStorage();
    const database = await openFilledDatabase(storage);
    const planSteps = new Set<string>();
    storage.setStatementListener((sql, parameters) => {
      const plan = storage
        .getConnection()
        .prepare<string[], { detail: string }>(`EXPLAIN QUERY PLAN ${sql}`);
      for (const step of plan.all(...parameters)) planSteps.add(step.detail);
    });

    await firstValueFrom(observeQuery(database));

    expect([...planSteps]).toEqual([expect.stringContaining(indexSearch)]);
  });

  test('SQLite returns only the rows of the result', async () => {
    const storage = createTestStorage();
    const database = await openFilledDatabase(storage);
    let rowCount = 0;
    storage.setStatementListener((sql, parameters) => {
      rowCount += storage
        .getConnection()
        .prepare(sql)
        .all(...parameters).length;
    });

    await firstValueFrom(observeQuery(database));

    expect(rowCount).toBe(resultCount);
  });

  test('the IndexedDB cursor visits only the rows of the result', async () => {
    const database = await openFilledDatabase(createBrowserStorage());
    const advanceCursor = jest.spyOn(IDBCursor.prototype, 'continue');

    await firstValueFrom(observeQuery(database));

    // A cursor that reaches its limit does not advance past the last row.
    expect([resultCount - 1, resultCount]).toContain(advanceCursor.mock.calls.length);
  });
});
