import { findRefusalCode } from '../../../domain/credits';
import { CONVERSION_OPERATION_COUNT } from '../../../domain/segments/estimate';
import { useCreditState } from '../../../shared/useCreditState';
import { useIsOnline } from '../../../shared/useIsOnline';
import type { PageRecord } from '../../../storage/schema/documents';
import { isImageFormat, type ExportOptions } from '../../../workflows/export/exportPlan';

export type ExportBlocker = 'pendingPages' | 'offline' | 'noOperations';

/** Returns why the export cannot start yet, or null if it can. */
export function useExportBlocker(
  pages: PageRecord[],
  { format, content, usesExactLayout }: ExportOptions,
): ExportBlocker | null {
  const isOnline = useIsOnline();
  const credits = useCreditState();
  const needsText = content !== 'original' || !(format === 'image-pdf' || isImageFormat(format));
  if (needsText && pages.some(({ recognitionStatus }) => recognitionStatus === 'pending'))
    return 'pendingPages';
  if (!usesExactLayout) return null;
  if (!isOnline) return 'offline';
  return findRefusalCode(credits, CONVERSION_OPERATION_COUNT) ? 'noOperations' : null;
}
