import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { t } from 'i18next';

import { showSuccessToast } from '../../../design/Toast';
import { useServices, useWorkflowContext } from '../../../shared/appContext';
import { importGlossaryFile } from '../../../workflows/glossary/glossaryFiles';

/** Imports the picked files into one glossary, or without `glossaryId`, each into a new one. */
export function useGlossaryImport(glossaryId?: string): UseMutationResult<void, Error, void> {
  const context = useWorkflowContext();
  const { filePicker } = useServices();
  return useMutation({
    async mutationFn() {
      const files = await filePicker.pickFiles();
      let entryCount = 0;
      let skippedTotal = 0;
      try {
        for (const file of files) {
          const { entries, skippedRowCount } = await importGlossaryFile(context, file, glossaryId);
          entryCount += entries.length;
          skippedTotal += skippedRowCount;
        }
      } finally {
        files.forEach((file) => file.release());
      }
      if (entryCount === 0) return;
      const skippedMessage =
        skippedTotal > 0 ? ` ${t('glossary.skippedRows', { total: skippedTotal })}` : '';
      showSuccessToast(t('glossary.importedCount', { count: entryCount }) + skippedMessage);
    },
  });
}
