/**
 * Loads the exporter and the importer on first use. They share one dynamic import because Metro
 * moves a dependency of two chunks, here Papa Parse, into the chunk that loads at start-up.
 */
export function loadBackupModule(): Promise<typeof import('../data/backup-module')> {
  return import('../data/backup-module');
}
