import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useState } from 'react';

import { useServices, useWorkflowContext } from '../../../shared/appContext';
import { readGlossaryFile, type GlossaryFile } from '../../../workflows/glossary/glossaryFiles';

export interface GlossaryImport {
  /** The glossary that receives the terms. Without it, each file becomes a new one. */
  glossaryId: string | undefined;
  /** Picks files and reads them. */
  reading: UseMutationResult<GlossaryFile[], Error, void>;
  /** The files that the user has not yet confirmed or dismissed. */
  pendingFiles: GlossaryFile[];
  removeFirstFile(): void;
}

export function useGlossaryImport(glossaryId?: string): GlossaryImport {
  const context = useWorkflowContext();
  const { filePicker } = useServices();
  const [pendingFiles, setPendingFiles] = useState<GlossaryFile[]>([]);
  const reading = useMutation({
    async mutationFn() {
      const files = await filePicker.pickFiles();
      try {
        return await Promise.all(files.map((file) => readGlossaryFile(context, file)));
      } finally {
        files.forEach((file) => file.release());
      }
    },
    onSuccess: setPendingFiles,
  });
  return {
    glossaryId,
    reading,
    pendingFiles,
    removeFirstFile: () => setPendingFiles(pendingFiles.slice(1)),
  };
}
