import { addRxPlugin } from 'rxdb/plugins/core';
import { disableWarnings, RxDBDevModePlugin } from 'rxdb/plugins/dev-mode';
import { wrappedValidateAjvStorage } from 'rxdb/plugins/validate-ajv';

import { buildAllRecords, insertAllRecords, readAllRecords } from '../support/stored-records';
import { createTestStorage } from '../support/test-storage';
import { openTestStore } from '../support/test-store';

// Only for Node: in a browser the dev-mode plugin loads a tracking iframe.
disableWarnings();
addRxPlugin(RxDBDevModePlugin);

async function openValidatingStorage() {
  const backend = await createTestStorage().openStorage();
  return { ...backend, storage: wrappedValidateAjvStorage({ storage: backend.storage }) };
}

test("every schema passes RxDB's checks and accepts its domain records", async () => {
  const store = await openTestStore({ storage: { openStorage: openValidatingStorage } });
  const records = buildAllRecords('Guji');

  await insertAllRecords(store, records);

  expect(await readAllRecords(store)).toEqual(records);
});
