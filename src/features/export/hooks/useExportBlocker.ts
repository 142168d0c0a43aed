import { useIsOnline } from '../../../shared/useIsOnline';
import type { PageRecord } from '../../../storage/schema/documents';
import { isImageFormat, type ExportOptions } from '../../../workflows/export/exportPlan';

export type ExportBlocker = 'pendingPages' | 'offline';

/** Returns why the export cannot start yet, or null if it can. */
export function useExportBlocker(
  pages: PageRecord[],
  { format, content, usesExactLayout }: ExportOptions,
): ExportBlocker | null {
  const isOnline = useIsOnline();
  const needsText = content !== 'original' || !(format === 'image-pdf' || isImageFormat(format));
  if (needsText && pages.some(({ recognitionStatus }) => recognitionStatus === 'pending'))
    return 'pendingPages';
  return usesExactLayout && !isOnline ? 'offline' : null;
}
