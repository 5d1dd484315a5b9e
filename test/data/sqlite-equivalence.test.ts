import * as fc from 'fast-check';
import {
  fillWithDefaultSettings,
  getChangedDocumentsSince,
  normalizeMangoQuery,
  prepareQuery,
  type MangoQuery,
  type RxStorage,
  type RxStorageInstance,
} from 'rxdb/plugins/core';
import { getRxStorageMemory } from 'rxdb/plugins/storage-memory';

import { createTestStorage } from '../support/test-storage';

interface Item {
  id: string;
  rank: number;
  group: string;
  weight: number;
  isActive: boolean;
  rating: number | null;
  note?: string;
  tags: string[];
}

type Instance = RxStorageInstance<Item, unknown, unknown>;

const SCHEMA = fillWithDefaultSettings<Item>({
  version: 0,
  type: 'object',
  primaryKey: 'id',
  properties: {
    id: { type: 'string', maxLength: 10 },
    rank: { type: 'integer', minimum: 0, maximum: 9, multipleOf: 1 },
    group: { type: 'string', maxLength: 10 },
    weight: { type: 'number' },
    isActive: { type: 'boolean' },
    rating: { type: ['number', 'null'] },
    note: { type: 'string' },
    tags: { type: 'array', items: { type: 'string' } },
  },
  required: ['id', 'rank', 'group', 'weight', 'isActive', 'rating', 'tags'],
  indexes: ['rank', ['group', 'rank']],
});

const id = fc.constantFrom('a', 'b', 'B', 'c', '1', '01', '10', 'é', "o'c", '"');
const text = fc.constantFrom('', 'a', 'A', 'ab', '1', 'é', "'", '☕');
const rank = fc.nat(5);
const weight = fc.constantFrom(-1.5, 0, 0.1 + 0.2, 0.3, 1 / 3, 18, 1e21);
const rating = fc.option(rank, { freq: 3 });

const item: fc.Arbitrary<Item> = fc.record(
  {
    id,
    rank,
    group: text,
    weight,
    isActive: fc.boolean(),
    rating,
    note: text,
    tags: fc.array(text, { maxLength: 2 }),
  },
  {
    requiredKeys: ['id', 'rank', 'group', 'weight', 'isActive', 'rating', 'tags'],
    noNullPrototype: true,
  },
);

function buildCondition(value: fc.Arbitrary<unknown>) {
  const operator = fc.constantFrom('$eq', '$ne', '$gt', '$gte', '$lt', '$lte');
  return fc.oneof(
    fc.tuple(operator, value).map(([name, operand]) => ({ [name]: operand })),
    fc.tuple(value, value).map(([$gte, $lt]) => ({ $gte, $lt })),
    fc.array(value, { maxLength: 3 }).map(($in) => ({ $in })),
  );
}

const fieldSelector = fc.oneof(
  ...Object.entries({
    id,
    rank,
    group: text,
    weight,
    isActive: fc.boolean(),
    rating,
    note: text,
    tags: text,
  }).map(([field, value]) => buildCondition(value).map((condition) => ({ [field]: condition }))),
  fc.constantFrom<object>(
    { note: { $exists: false } },
    { group: { $regex: '^a' } },
    { weight: { $lt: '1' } },
  ),
);

const query = fc.record(
  {
    selector: fc.oneof(
      fc.array(fieldSelector, { maxLength: 2 }).map((parts) => Object.assign({}, ...parts)),
      fieldSelector.map((part) => ({ ...part, _deleted: { $eq: false } })),
      fc.tuple(fieldSelector, fieldSelector).map(($or) => ({ $or })),
    ),
    sort: fc
      .tuple(
        fc.constantFrom('id', 'rank', 'group', 'weight', 'rating', 'note'),
        fc.constantFrom('asc', 'desc'),
      )
      .map(([field, direction]) => [{ [field]: direction }]),
    skip: fc.nat(2),
    limit: fc.integer({ min: 1, max: 5 }),
  },
  { requiredKeys: ['selector'], noNullPrototype: true },
) as fc.Arbitrary<MangoQuery<Item>>;

const step = fc.record({
  writes: fc.uniqueArray(
    fc.record({ item, kind: fc.constantFrom('insert', 'upsert', 'upsert', 'remove') }),
    { selector: (write) => write.item.id, minLength: 1 },
  ),
  queries: fc.array(query, { minLength: 3 }),
});

type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** An insert names no previous revision, so it conflicts with a stored document. */
async function applyWrites(instance: Instance, writes: Step['writes'], stepNumber: number) {
  const stored = await instance.findDocumentsById(
    writes.map((write) => write.item.id),
    true,
  );
  const rows = writes.map((write) => ({
    previous:
      write.kind === 'insert'
        ? undefined
        : stored.find((document) => document.id === write.item.id),
    document: {
      ...write.item,
      _deleted: write.kind === 'remove',
      _rev: `${stepNumber}-test`,
      _meta: { lwt: 1_800_000_000_000 + stepNumber * 1.01 },
      _attachments: {},
    },
  }));
  return instance.bulkWrite(rows, 'test');
}

/** Returns everything that the storage answered and emitted, in order. */
async function runSteps(storage: RxStorage<unknown, unknown>, steps: Step[]) {
  const instance = await storage.createStorageInstance<Item>({
    databaseName: 'equivalence',
    databaseInstanceToken: 'test',
    collectionName: 'items',
    schema: SCHEMA,
    multiInstance: false,
    options: {},
    devMode: false,
  });
  const results: unknown[] = [];
  instance.changeStream().subscribe(({ events }) => results.push(events));

  for (const [stepIndex, { writes, queries }] of steps.entries()) {
    results.push(await applyWrites(instance, writes, stepIndex + 1));
    for (const mangoQuery of queries) {
      const prepare = (input: MangoQuery<Item>) =>
        prepareQuery(SCHEMA, normalizeMangoQuery(SCHEMA, input));
      results.push(await instance.query(prepare(mangoQuery)));
      results.push((await instance.count(prepare({ selector: mangoQuery.selector }))).count);
    }
    const firstPage = await getChangedDocumentsSince(instance, 3);
    results.push(firstPage, await getChangedDocumentsSince(instance, 3, firstPage.checkpoint));
  }
  await instance.remove();
  return results;
}

test("random writes and queries give the same results as RxDB's memory storage", async () => {
  const property = fc.asyncProperty(
    fc.array(step, { minLength: 2, maxLength: 6 }),
    async (steps) => {
      const backend = await createTestStorage().openStorage();
      const actual = await runSteps(backend.storage, steps);
      await backend.close?.();

      expect(actual).toEqual(await runSteps(getRxStorageMemory(), steps));
    },
  );

  await fc.assert(property, { seed: 1, numRuns: 200 });
});
