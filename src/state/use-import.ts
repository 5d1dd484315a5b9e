import { useState } from 'react';

import { loadBackupModule } from './backup-module';
import { useStore } from './contexts';
import { useImportTask } from './use-import-task';
import { useSingleWrite } from './use-write';
import { createProgressReporter } from '../domain/backup/progress';
import type { PickedFile } from '../domain/files';
import type { CsvOptions } from '../domain/import/csv-log';
import type { ImportPlan, ImportPreview } from '../domain/import/import-plan';
import type { ImportSource } from '../domain/import/read-source';

/** The share of `checkProgress` for parsing the file. The rest is for building the preview. */
const READING_SHARE = 0.3;

interface Importer {
  source?: ImportSource;
  preview?: ImportPreview;
  /** Why the file was rejected. */
  errorMessage?: string;
  /** The completed fraction, or `null` if `preview` is up to date. */
  checkProgress: number | null;
  /** The completed fraction, or `null` if nothing is being written. */
  writeProgress: number | null;
  setCsvOptions(options: CsvOptions): void;
  /** Resolves to whether all of `plan` was written. It continues if the screen is closed. */
  writePlan(plan: ImportPlan): Promise<boolean>;
}

/** `file` must not change while the calling component is mounted. */
export function useImport(file: PickedFile): Importer {
  const store = useStore();
  const runWrite = useSingleWrite();
  const [editedSource, setEditedSource] = useState<ImportSource>();
  const [writeProgress, setWriteProgress] = useState<number | null>(null);

  const reading = useImportTask(file, async (input, reportProgress) => {
    const { readSource } = await loadBackupModule();
    return readSource(input, reportProgress);
  });
  const source = editedSource ?? reading.result;
  const planning = useImportTask(source, async (input, reportProgress) => {
    const { previewImport } = await loadBackupModule();
    return previewImport(store, input, reportProgress);
  });

  function getCheckProgress(): number | null {
    if (reading.progress !== null) return reading.progress * READING_SHARE;
    if (planning.progress !== null) return READING_SHARE + planning.progress * (1 - READING_SHARE);
    return null;
  }

  function setCsvOptions(options: CsvOptions): void {
    if (source?.kind === 'csv') setEditedSource({ ...source, options });
  }

  async function writePlan(plan: ImportPlan): Promise<boolean> {
    const outcome = await runWrite(async () => {
      const { applyImport } = await loadBackupModule();
      setWriteProgress(0);
      const reportProgress = createProgressReporter(store.clock, setWriteProgress);
      return applyImport(store, plan, reportProgress).finally(() => setWriteProgress(null));
    });
    return outcome !== null;
  }

  return {
    source,
    preview: planning.result,
    errorMessage: reading.errorMessage ?? planning.errorMessage,
    checkProgress: getCheckProgress(),
    writeProgress,
    setCsvOptions,
    writePlan,
  };
}
