import { copyFileSync } from 'node:fs';

import expectedRecords from '../fixtures/format-1/database-records.json';
import { readAllRecords } from '../support/stored-records';
import { createDatabasePath } from '../support/temporary-database';
import { createTestStorage } from '../support/test-storage';
import { openTestStore } from '../support/test-store';

// Users have files in this format. If this fails, add a migration; never regenerate the fixture.
test('a database in format 1 opens with every record', async () => {
  const databasePath = createDatabasePath();
  copyFileSync(require.resolve('../fixtures/format-1/database.sqlite'), databasePath);

  const store = await openTestStore({ storage: createTestStorage(databasePath) });

  // A later version may add fields and collections.
  expect(await readAllRecords(store)).toMatchObject(expectedRecords);
});
