import { create } from 'zustand';

import { toAppError, type AppError } from '../../domain/errors';
import type { ExternalFile } from '../../services/deviceServices';
import { selectStoredIds } from '../../storage/documentRepository';
import type { WorkflowContext } from '../../workflows/context';
import { importDocument } from '../../workflows/import/importDocument';
import { resumeWork } from '../../workflows/resumeWork';

type TaskState =
  | { status: 'waiting' }
  | { status: 'running'; fraction: number }
  | { status: 'done'; documentId: string }
  | { status: 'failed'; error: AppError };

/** The import of one document, from one file or from several photos. */
export interface ImportTask {
  id: string;
  files: ExternalFile[];
  password?: string;
  state: TaskState;
  abortController: AbortController;
}

export const useImportTasks = create<{ tasks: ImportTask[] }>(() => ({ tasks: [] }));

function updateTask(id: string, changes: Partial<ImportTask>): void {
  useImportTasks.setState(({ tasks }) => ({
    tasks: tasks.map((task) => (task.id === id ? { ...task, ...changes } : task)),
  }));
}

/** Adds a task for each group, and clears the results of earlier imports. */
export function addImportTasks(context: WorkflowContext, fileGroups: ExternalFile[][]): void {
  const newTasks = fileGroups.map((files): ImportTask => ({
    id: context.createId(),
    files,
    state: { status: 'waiting' },
    abortController: new AbortController(),
  }));
  const endedTasks = useImportTasks
    .getState()
    .tasks.filter(({ state }) => state.status === 'done' || state.status === 'failed');
  endedTasks.forEach(removeImportTask);
  useImportTasks.setState(({ tasks }) => ({ tasks: [...tasks, ...newTasks] }));
}

export function retryImportTask({ id }: ImportTask, password?: string): void {
  updateTask(id, { password, state: { status: 'waiting' } });
}

/** Cancels the task if it is running, and removes it from the list. */
export function removeImportTask({ id, files, abortController }: ImportTask): void {
  abortController.abort();
  files.forEach((file) => file.release());
  useImportTasks.setState(({ tasks }) => ({ tasks: tasks.filter((task) => task.id !== id) }));
}

export async function removeTasksOfDeletedDocuments({ database }: WorkflowContext): Promise<void> {
  const tasksByDocumentId = new Map<string, ImportTask>();
  for (const task of useImportTasks.getState().tasks) {
    if (task.state.status === 'done') tasksByDocumentId.set(task.state.documentId, task);
  }
  if (tasksByDocumentId.size === 0) return;
  const storedIds = await database.read((session) =>
    selectStoredIds(session, [...tasksByDocumentId.keys()]),
  );
  for (const [documentId, task] of tasksByDocumentId) {
    if (!storedIds.has(documentId)) removeImportTask(task);
  }
}

/** Starts the first waiting task unless one is running. Resolves to its document's id on success. */
export async function runNextImportTask(
  context: WorkflowContext,
  maxFileBytes: number,
): Promise<string | null> {
  const { tasks } = useImportTasks.getState();
  const task = tasks.find(({ state }) => state.status === 'waiting');
  if (!task || tasks.some(({ state }) => state.status === 'running')) return null;

  const onProgress = (fraction: number): void =>
    updateTask(task.id, { state: { status: 'running', fraction } });
  onProgress(0);
  try {
    const { files, password, abortController } = task;
    const documentId = await importDocument(context, files, {
      maxFileBytes,
      password,
      signal: abortController.signal,
      onProgress,
    });
    updateTask(task.id, { password: undefined, state: { status: 'done', documentId } });
    files.forEach((file) => file.release());
    resumeWork(context);
    return documentId;
  } catch (error) {
    updateTask(task.id, { state: { status: 'failed', error: toAppError(error) } });
    return null;
  }
}
