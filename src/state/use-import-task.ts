import { useEffect, useEffectEvent, useState } from 'react';

import { useServices } from './contexts';
import { createProgressReporter, type ProgressReporter } from '../domain/backup/progress';
import { ImportError } from '../domain/import/import-error';

interface TaskState<Result> {
  /** The latest result. It stays while the task runs again for a new input. */
  result?: Result;
  errorMessage?: string;
  /** The completed fraction, or `null` if the task is not running. */
  progress: number | null;
}

function getErrorMessage(error: unknown): string {
  if (error instanceof ImportError) return error.message;
  console.warn('Import task failed', error);
  return 'This file couldn’t be read. Choose it again.';
}

/** Runs the read-only `runTask` whenever `input` changes, and cancels the previous run. */
export function useImportTask<Input, Result>(
  input: Input | undefined,
  runTask: (input: Input, reportProgress: ProgressReporter) => Promise<Result>,
): TaskState<Result> {
  const { clock } = useServices();
  const [state, setState] = useState<TaskState<Result> & { input?: Input }>({ progress: null });
  const startTask = useEffectEvent(runTask);

  useEffect(() => {
    if (input === undefined) return;
    let isCancelled = false;
    const reportProgress = createProgressReporter(clock, (progress) => {
      if (isCancelled) throw new Error('Task cancelled');
      setState(({ result }) => ({ input, result, progress }));
    });
    startTask(input, reportProgress).then(
      (result) => {
        if (!isCancelled) setState({ input, result, progress: null });
      },
      (error: unknown) => {
        if (!isCancelled) setState({ input, errorMessage: getErrorMessage(error), progress: null });
      },
    );
    return () => {
      isCancelled = true;
    };
  }, [clock, input]);

  return state.input === input ? state : { result: state.result, progress: 0 };
}
