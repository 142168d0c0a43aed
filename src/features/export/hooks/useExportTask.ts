import { useEffect, useRef, useState } from 'react';

import type { CallOptions } from '../../../domain/engine/engineApi';
import { useWorkflowContext } from '../../../shared/appContext';

export type TaskState<Result> =
  | { status: 'idle' }
  | { status: 'running'; fraction: number }
  | { status: 'done'; result: Result }
  | { status: 'failed'; error: unknown };

interface ExportTask<Result> {
  state: TaskState<Result>;
  start(run: (call: CallOptions) => Promise<Result>): void;
  /** Cancels the task, or discards its result. */
  reset(): void;
  /** Delays the deletion of the result's files, for an app that they were shared with. */
  retainFiles(): void;
}

/** Android returns from the share sheet before the receiving app has read the file. */
const SHARED_FILE_LIFETIME_MS = 120_000;
/** Each step renders the whole export screen. */
const MIN_PROGRESS_STEP = 0.04;

/** Runs one task at a time, and deletes its temporary directory on reset and on leaving the screen. */
export function useExportTask<Result extends { directory: string }>(): ExportTask<Result> {
  const { files } = useWorkflowContext();
  const [state, setState] = useState<TaskState<Result>>({ status: 'idle' });
  const current = useRef<{ controller: AbortController; deletionDelayMs: number } | null>(null);
  useEffect(() => () => current.current?.controller.abort(), []);

  function reset(): void {
    current.current?.controller.abort();
    setState({ status: 'idle' });
  }

  function start(run: (call: CallOptions) => Promise<Result>): void {
    current.current?.controller.abort();
    const task = { controller: new AbortController(), deletionDelayMs: 0 };
    const { signal } = task.controller;
    current.current = task;

    function publishState(nextState: TaskState<Result>): void {
      if (!signal.aborted) setState(nextState);
    }

    function handleResult(result: Result): void {
      const deleteFiles = (): void => {
        setTimeout(
          () => files.deletePath(result.directory).catch(console.error),
          task.deletionDelayMs,
        );
      };
      if (signal.aborted) deleteFiles();
      else signal.addEventListener('abort', deleteFiles);
      publishState({ status: 'done', result });
    }

    let shownFraction = 0;
    function handleProgress(fraction: number): void {
      if (fraction - shownFraction < MIN_PROGRESS_STEP) return;
      shownFraction = fraction;
      publishState({ status: 'running', fraction });
    }

    setState({ status: 'running', fraction: 0 });
    run({ signal, onProgress: handleProgress }).then(handleResult, (error) =>
      publishState({ status: 'failed', error }),
    );
  }

  function retainFiles(): void {
    if (current.current) current.current.deletionDelayMs = SHARED_FILE_LIFETIME_MS;
  }

  return { state, start, reset, retainFiles };
}
