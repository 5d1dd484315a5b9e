import { useState } from 'react';

import { loadBackupModule } from './backup-module';
import { useServices } from './contexts';
import { useSingleWrite, useWrite } from './use-write';
import type { CsvKind } from '../domain/backup/csv-columns';
import { createProgressReporter, type ProgressReporter } from '../domain/backup/progress';

interface Exporter {
  /** The completed fraction of the running export, or `null` if none is running. */
  progress: number | null;
  exportBackup(): Promise<unknown>;
  exportCsv(kind: CsvKind): Promise<unknown>;
}

export function useExport(): Exporter {
  const { clock, files } = useServices();
  const runSingleWrite = useSingleWrite();
  const runWrite = useWrite();
  const [progress, setProgress] = useState<number | null>(null);

  function trackProgress(
    runTask: (reportProgress: ProgressReporter) => Promise<void>,
  ): Promise<void> {
    setProgress(0);
    return runTask(createProgressReporter(clock, setProgress)).finally(() => setProgress(null));
  }

  return {
    progress,
    exportBackup: () =>
      runSingleWrite((store) =>
        trackProgress(async (reportProgress) => {
          const { exportBackup } = await loadBackupModule();
          await exportBackup(store, files, reportProgress);
        }),
      ),
    exportCsv: (kind) =>
      runWrite((store) =>
        trackProgress(async (reportProgress) => {
          const { exportCsv } = await loadBackupModule();
          await exportCsv(store, files, kind, reportProgress);
        }),
      ),
  };
}
