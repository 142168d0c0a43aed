import { router } from 'expo-router';
import { create } from 'zustand';

import type { ExternalFile } from '../services/deviceServices';

/** Selections of files that wait for the Import screen, oldest first. */
export const useImportQueue = create<{ selections: ExternalFile[][] }>(() => ({ selections: [] }));

/** Hands `files` to the Import screen and opens it. */
export function queueImport(files: ExternalFile[]): void {
  if (files.length === 0) return;
  useImportQueue.setState(({ selections }) => ({ selections: [...selections, files] }));
  if (router.canDismiss()) router.dismissAll();
  router.navigate('/import');
}
