import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';

import * as fc from 'fast-check';

import { readRecords } from '../support/stored-records';
import { createDatabasePath } from '../support/temporary-database';
import { createTestStorage } from '../support/test-storage';
import { openTestStore } from '../support/test-store';
import { getExpectedIntakes } from '../support/write-sequence';

const KILL_COUNT = Number(process.env.KILL_COUNT ?? 5);

const KILL_POINTS = fc.sample(
  fc.noBias(fc.record({ writeCount: fc.nat(300), delayMs: fc.nat(20) })),
  // The example kills the writer while it opens the database for the first time.
  { seed: 1, numRuns: KILL_COUNT, examples: [{ writeCount: 0, delayMs: 20 }] },
);

async function runWriterUntilKilled(databasePath: string, writeCount: number, delayMs: number) {
  const writerPath = require.resolve('../support/writer-process.ts');
  const writer = spawn(process.execPath, ['--import', 'tsx', writerPath, databasePath], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  let acknowledgedCount = 0;
  createInterface({ input: writer.stdout }).on('line', (line) => {
    acknowledgedCount = Number(line);
    if (acknowledgedCount === writeCount) setTimeout(() => writer.kill('SIGKILL'), delayMs);
  });
  await once(writer, 'close');
  if (writer.signalCode !== 'SIGKILL') throw new Error(`The writer exited with ${writer.exitCode}`);
  return acknowledgedCount;
}

test.each(KILL_POINTS)(
  'a kill $delayMs ms after write $writeCount loses no acknowledged write',
  async ({ writeCount, delayMs }) => {
    const databasePath = createDatabasePath();
    const acknowledgedCount = await runWriterUntilKilled(databasePath, writeCount, delayMs);

    const storage = createTestStorage(databasePath);
    const { database } = await openTestStore({ storage });

    // The write in progress is stored either completely or not at all.
    const validStates = [acknowledgedCount, acknowledgedCount + 1].map(getExpectedIntakes);
    expect(validStates).toContainEqual(await readRecords(database.intakes));
    // This also compares every index entry with its row.
    expect(storage.getConnection().pragma('integrity_check', { simple: true })).toBe('ok');
  },
);
