import { BACKUP_FORMAT, BACKUP_VERSION, type Backup } from './backup-format';

export function serializeBackup({ exportedAt, settings, records }: Backup): string {
  return JSON.stringify({
    format: BACKUP_FORMAT,
    version: BACKUP_VERSION,
    exportedAt,
    settings,
    ...records,
  });
}
