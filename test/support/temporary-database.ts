import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';

const directories: string[] = [];

afterAll(() => {
  for (const directory of directories) rmSync(directory, { recursive: true });
});

/** A path in a new directory, which is removed after the test file has run. */
export function createDatabasePath() {
  const directory = mkdtempSync(join(tmpdir(), 'coffee-'));
  directories.push(directory);
  return join(directory, 'coffee.db');
}

/** The names of the database's files, its WAL included, whose bytes contain `text`. */
export function findFilesContaining(databasePath: string, text: string) {
  const directory = dirname(databasePath);
  return readdirSync(directory).filter((name) =>
    readFileSync(join(directory, name)).includes(text),
  );
}
