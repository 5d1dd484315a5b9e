import { filter, firstValueFrom, type Observable } from 'rxjs';

import {
  findRecord,
  observeNewest,
  observePages,
  observeRange,
  observeRecord,
  patchRecord,
  removeRecord,
} from '../../src/data/records';
import type { Store } from '../../src/data/store';
import type { Intake } from '../../src/domain/caffeine/schema';
import { HOUR_MS, MAX_INSTANT } from '../../src/domain/time';
import { createBrowserStorage } from '../support/browser-storage';
import { FakeClock } from '../support/fake-clock';
import {
  buildIndexedSession,
  buildIndexedIntake,
  buildIndexedIntakes,
  NEWEST_TIME,
} from '../support/stored-records';
import { createTestStorage } from '../support/test-storage';
import { openTestStore } from '../support/test-store';

function waitForValue<T>(values: Observable<T>, predicate: (value: T) => boolean) {
  return firstValueFrom(values.pipe(filter(predicate)));
}

async function readIds(records: Observable<{ id: string }[]>) {
  return (await firstValueFrom(records)).map((record) => record.id);
}

async function loadAllPages(store: Store) {
  const cursors: number[] = [];
  while (true) {
    const { records, nextCursor } = await firstValueFrom(
      observePages(store.database.intakes, cursors),
    );
    if (nextCursor === null) return records;
    cursors.push(nextCursor);
  }
}

describe.each([
  ['SQLite', createTestStorage],
  ['IndexedDB', createBrowserStorage],
])('records on %s', (_, createStorage) => {
  async function openWithIntakes(records: Intake[], clock = new FakeClock()) {
    const store = await openTestStore({ clock, storage: createStorage() });
    await store.database.intakes.bulkInsert(records);
    return { store, intakes: store.database.intakes };
  }

  test('a record reads back with exactly the fields that were inserted', async () => {
    const { intakes } = await openWithIntakes([buildIndexedIntake(0)]);

    expect(await findRecord(intakes, 'intake-0')).toEqual(buildIndexedIntake(0));
  });

  test('an insert does not modify its argument', async () => {
    const intake = buildIndexedIntake(0);

    await openWithIntakes([intake]);

    expect(intake).toEqual(buildIndexedIntake(0));
  });

  test('findRecord returns null for an unknown id', async () => {
    const { intakes } = await openWithIntakes([]);

    expect(await findRecord(intakes, 'unknown')).toBeNull();
  });

  test('observeNewest returns the newest records first, up to the limit', async () => {
    const { intakes } = await openWithIntakes(buildIndexedIntakes(12).reverse());

    expect(await readIds(observeNewest(intakes, 3))).toEqual(['intake-0', 'intake-1', 'intake-2']);
  });

  test('observeRange includes its start and excludes its end', async () => {
    const { intakes } = await openWithIntakes(buildIndexedIntakes(5));

    const range = observeRange(intakes, NEWEST_TIME - 3 * HOUR_MS, NEWEST_TIME - HOUR_MS);

    expect(await readIds(range)).toEqual(['intake-2', 'intake-3']);
  });

  test('an unbounded range includes the earliest and latest valid instants', async () => {
    const { intakes } = await openWithIntakes([
      buildIndexedIntake(0, { takenAt: 0 }),
      buildIndexedIntake(1, { takenAt: MAX_INSTANT }),
    ]);

    expect(await readIds(observeRange(intakes, -Infinity, Infinity))).toEqual([
      'intake-1',
      'intake-0',
    ]);
  });

  test.each([{ recipeId: 'other' }, { beanId: 'other' }])(
    '%j filters brew sessions',
    async (values) => {
      const { brewSessions } = (await openTestStore({ storage: createStorage() })).database;
      await brewSessions.bulkInsert([
        buildIndexedSession(0),
        buildIndexedSession(1, values),
        buildIndexedSession(2),
        buildIndexedSession(3, values),
      ]);

      expect(await readIds(observeNewest(brewSessions, 2, values))).toEqual(['brew-1', 'brew-3']);
    },
  );

  test('a patch to the time field reorders the record', async () => {
    const { store, intakes } = await openWithIntakes(buildIndexedIntakes(2));

    await patchRecord(store, intakes, 'intake-1', { takenAt: NEWEST_TIME + 1 });

    expect(await readIds(observeNewest(intakes, 2))).toEqual(['intake-1', 'intake-0']);
  });

  test('an upsert of the time field reorders the record', async () => {
    const { intakes } = await openWithIntakes(buildIndexedIntakes(2));

    await intakes.upsert(buildIndexedIntake(1, { takenAt: NEWEST_TIME + 1 }));

    expect(await readIds(observeNewest(intakes, 2))).toEqual(['intake-1', 'intake-0']);
  });

  test('a patch increases updatedAt even if the clock was set back', async () => {
    const { store, intakes } = await openWithIntakes(
      [buildIndexedIntake(0)],
      new FakeClock(NEWEST_TIME - HOUR_MS),
    );

    await patchRecord(store, intakes, 'intake-0', { name: 'Doppio' });

    expect(await findRecord(intakes, 'intake-0')).toMatchObject({ updatedAt: NEWEST_TIME + 1 });
  });

  test('observeRecord emits null after a removal', async () => {
    const { intakes } = await openWithIntakes([buildIndexedIntake(0)]);
    const removal = waitForValue(observeRecord(intakes, 'intake-0'), (record) => !record);

    await removeRecord(intakes, 'intake-0');

    expect(await removal).toBeNull();
  });

  test.each(['insert', 'upsert', 'insertIfNotExists'] as const)(
    '%s restores a removed record to a live query',
    async (method) => {
      const { intakes } = await openWithIntakes([buildIndexedIntake(0)]);
      await removeRecord(intakes, 'intake-0');
      const restored = waitForValue(observeNewest(intakes, 5), (records) => records.length > 0);

      await intakes[method](buildIndexedIntake(0));

      expect(await restored).toEqual([buildIndexedIntake(0)]);
    },
  );

  test('the first page has 50 records and a cursor', async () => {
    const { intakes } = await openWithIntakes(buildIndexedIntakes(60));

    expect(await firstValueFrom(observePages(intakes, []))).toEqual({
      records: buildIndexedIntakes(50),
      nextCursor: buildIndexedIntake(49).takenAt,
    });
  });

  test.each([1, 7, 70])(
    'paging returns every record once when %i share each instant',
    async (tieCount) => {
      const records = buildIndexedIntakes(160).map((intake, index) => ({
        ...intake,
        id: String(index).padStart(3, '0'),
        takenAt: NEWEST_TIME - Math.floor(index / tieCount),
      }));
      const { store } = await openWithIntakes(records);

      expect(await loadAllPages(store)).toEqual(records);
    },
  );

  test('a record that moves to another page is never listed twice', async () => {
    const { store, intakes } = await openWithIntakes(buildIndexedIntakes(120));
    const pages = observePages(intakes, [buildIndexedIntake(49).takenAt]);
    const moved = waitForValue(pages, ({ records }) => records[0]?.id === 'intake-60');
    await firstValueFrom(pages);

    await patchRecord(store, intakes, 'intake-60', { takenAt: NEWEST_TIME + 1 });

    expect((await moved).records.filter((record) => record.id === 'intake-60')).toHaveLength(1);
  });
});
