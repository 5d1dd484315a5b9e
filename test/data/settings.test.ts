import { firstValueFrom } from 'rxjs';

import { observeSettings, updateSettings, writeSettings } from '../../src/data/settings';
import { DEFAULT_SETTINGS } from '../../src/domain/settings/defaults';
import { openTestStore } from '../support/test-store';

test('a new store has the default settings', async () => {
  const store = await openTestStore();

  expect(await firstValueFrom(observeSettings(store))).toEqual(DEFAULT_SETTINGS);
});

test('updateSettings stores the change with the current time', async () => {
  const store = await openTestStore();

  await updateSettings(store, { theme: 'dark' });

  expect(await firstValueFrom(observeSettings(store))).toEqual({
    ...DEFAULT_SETTINGS,
    theme: 'dark',
    updatedAt: store.clock.now(),
  });
});

test('two concurrent first changes are both stored', async () => {
  const store = await openTestStore();

  await Promise.all([
    updateSettings(store, { theme: 'dark' }),
    updateSettings(store, { halfLifeH: 7 }),
  ]);

  expect(await firstValueFrom(observeSettings(store))).toMatchObject({
    theme: 'dark',
    halfLifeH: 7,
  });
});

test('writeSettings leaves updatedAt unchanged', async () => {
  const store = await openTestStore();

  await writeSettings(store, { lastBackupAt: 1000 });

  expect(await firstValueFrom(observeSettings(store))).toEqual({
    ...DEFAULT_SETTINGS,
    lastBackupAt: 1000,
  });
});
