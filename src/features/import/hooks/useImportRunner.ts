import { getTableName } from 'drizzle-orm';
import { useNavigation, useRouter } from 'expo-router';
import { useEffect } from 'react';

import type { ExternalFile } from '../../../services/deviceServices';
import { useWorkflowContext } from '../../../shared/appContext';
import { useImportQueue } from '../../../shared/importQueue';
import { documents } from '../../../storage/schema/documents';
import {
  addImportTasks,
  removeTasksOfDeletedDocuments,
  removeImportTask,
  runNextImportTask,
  useImportTasks,
} from '../importTasks';

/** Only decides whether to offer combining. The content decides the type. */
const PHOTO_NAME_PATTERN = /\.(jpe?g|png|hei[cf])$/i;

interface PhotoGrouping {
  /** Several photos that may become one document, or one each. */
  photos: ExternalFile[] | null;
  chooseGrouping(choice: 'combine' | 'separate' | 'cancel'): void;
}

function removeFirstSelection(): ExternalFile[] {
  const [files = [], ...selections] = useImportQueue.getState().selections;
  useImportQueue.setState({ selections });
  return files;
}

/** Turns queued selections into tasks, runs them in order, and opens the document of a single one. */
export function useImportRunner(maxFileBytes: number): PhotoGrouping {
  const context = useWorkflowContext();
  const router = useRouter();
  const navigation = useNavigation();
  const { tasks } = useImportTasks();
  const [selection] = useImportQueue().selections;
  const needsGroupingChoice =
    selection?.length > 1 && selection.every(({ name }) => PHOTO_NAME_PATTERN.test(name));

  useEffect(() => {
    if (selection && !needsGroupingChoice)
      addImportTasks(
        context,
        removeFirstSelection().map((file) => [file]),
      );
  }, [context, selection, needsGroupingChoice]);

  useEffect(
    () =>
      context.database.subscribe((hasTableChanged) => {
        if (hasTableChanged(getTableName(documents)))
          removeTasksOfDeletedDocuments(context).catch(console.error);
      }),
    [context],
  );

  useEffect(() => {
    void runNextImportTask(context, maxFileBytes).then((id) => {
      const currentTasks = useImportTasks.getState().tasks;
      if (!id || currentTasks.length !== 1 || !navigation.isFocused()) return;
      removeImportTask(currentTasks[0]);
      router.navigate('/');
      router.navigate({ pathname: '/documents/[id]', params: { id } });
    });
  }, [context, tasks, maxFileBytes, navigation, router]);

  return {
    photos: needsGroupingChoice ? selection : null,
    chooseGrouping(choice) {
      const files = removeFirstSelection();
      if (choice === 'cancel') files.forEach((file) => file.release());
      else addImportTasks(context, choice === 'combine' ? [files] : files.map((file) => [file]));
    },
  };
}
