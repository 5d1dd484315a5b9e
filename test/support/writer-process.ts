// Writes to the database at argv[2] until it is killed. It prints the number of acknowledged
// writes: 0 before it opens the database, then one line after each write.

import { randomUUID } from 'node:crypto';
import { writeSync } from 'node:fs';

import { FakeClock } from './fake-clock';
import { createTestStorage } from './test-storage';
import { getWrite } from './write-sequence';
import { removeRecord } from '../../src/data/records';
import { openStore } from '../../src/data/store';

const STDOUT_DESCRIPTOR = 1;

async function writeUntilKilled() {
  // Synchronous, so that no acknowledgement is still buffered when the process is killed.
  writeSync(STDOUT_DESCRIPTOR, '0\n');
  const { openStorage } = createTestStorage(process.argv[2]);
  const store = await openStore({ clock: new FakeClock(), createId: randomUUID, openStorage });
  const { intakes } = store.database;

  for (let writeIndex = 0; ; writeIndex++) {
    const write = getWrite(writeIndex);
    if (write.kind === 'remove') await removeRecord(intakes, write.id);
    else if (write.kind === 'update') await intakes.upsert(write.intake);
    else await intakes.bulkInsert(write.intakes);
    writeSync(STDOUT_DESCRIPTOR, `${writeIndex + 1}\n`);
  }
}

void writeUntilKilled();
