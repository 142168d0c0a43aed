import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import { showErrorToast } from '../../../design/Toast';
import { hasFixedLayout } from '../../../domain/documents';
import type { ExternalFile } from '../../../services/deviceServices';
import { useServices, useWorkflowContext } from '../../../shared/appContext';
import { queueImport } from '../../../shared/importQueue';
import { useCreditState } from '../../../shared/useCreditState';
import { getDocument } from '../../../storage/documentRepository';
import { importDocument } from '../../../workflows/import/importDocument';
import { resumeWork } from '../../../workflows/resumeWork';

interface InlineImport {
  editableIds: string[];
  /** True if an Office or text file was imported, which the tools cannot edit. */
  hasOtherDocuments: boolean;
}

/** Imports picked files without leaving the tool. */
export function useInlineImport(
  onImported: (documentIds: string[]) => void,
): UseMutationResult<InlineImport, unknown, void> {
  const context = useWorkflowContext();
  const { filePicker } = useServices();
  const { maxFileBytes } = useCreditState();

  async function importPickedFiles(): Promise<InlineImport> {
    const result: InlineImport = { editableIds: [], hasOtherDocuments: false };
    const failedFiles: ExternalFile[] = [];
    for (const file of await filePicker.pickFiles()) {
      try {
        const id = await importDocument(context, [file], { maxFileBytes });
        file.release();
        const { sourceKind } = await context.database.read((session) => getDocument(session, id));
        if (hasFixedLayout(sourceKind)) result.editableIds.push(id);
        else result.hasOtherDocuments = true;
      } catch {
        failedFiles.push(file);
      }
    }
    resumeWork(context);
    // The Import screen names the cause, asks for a password and offers Pro for a large file.
    if (failedFiles.length > 0) queueImport(failedFiles);
    else if (result.editableIds.length > 0) onImported(result.editableIds);
    return result;
  }

  return useMutation({ mutationFn: importPickedFiles, onError: showErrorToast });
}
