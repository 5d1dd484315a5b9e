import { readFileSync } from 'node:fs';
import { basename, join } from 'node:path';

import { createPickedFile } from './fake-files';
import { applyImport, previewImport } from '../../src/data/import';
import type { Store } from '../../src/data/store';
import type { PickedFile } from '../../src/domain/files';
import { readSource } from '../../src/domain/import/read-source';

export async function ignoreProgress() {}

/** `path` is relative to `test/fixtures`. */
export function loadFixture(path: string): PickedFile {
  const bytes = readFileSync(join(__dirname, '../fixtures', path));
  return createPickedFile(basename(path), new Uint8Array(bytes));
}

export function createCsvFile(...lines: string[]): PickedFile {
  return createPickedFile('log.csv', lines.join('\n'));
}

export async function planImport(store: Store, file: PickedFile) {
  const source = await readSource(file, ignoreProgress);
  const { plan } = await previewImport(store, source, ignoreProgress);
  if (!plan) throw new Error(`The detected CSV options are incomplete for ${file.name}`);
  return plan;
}

export async function importFile(store: Store, file: PickedFile) {
  const plan = await planImport(store, file);
  await applyImport(store, plan, ignoreProgress);
  return plan;
}
