import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { fromByteArray } from 'base64-js';
import { getTableName } from 'drizzle-orm';

import { useWorkflowContext } from '../../../shared/appContext';
import { pages } from '../../../storage/schema/documents';
import { translatedBlocks } from '../../../storage/schema/translations';
import type { SourceKind } from '../../../domain/documents';
import type { ExportOptions } from '../../../workflows/export/exportPlan';
import { renderExportCover, showsSourcePages } from '../../../workflows/export/exportPreview';

interface CoverPage {
  uri: string;
  aspectRatio: number;
}

/** Renders the first page of the export, and again after its text is edited. */
export function useExportCover(
  sourceKind: SourceKind,
  options: ExportOptions,
): UseQueryResult<CoverPage[]> {
  const context = useWorkflowContext();
  const { documentId, content, translationId } = options;
  return useQuery({
    queryKey: [
      'exportCover',
      documentId,
      content,
      translationId,
      showsSourcePages(sourceKind, options),
    ],
    async queryFn({ signal }) {
      const images = await renderExportCover(context, options, { signal });
      return images.map(({ bytes, format, width, height }) => ({
        uri: `data:image/${format};base64,${fromByteArray(bytes)}`,
        aspectRatio: width / height,
      }));
    },
    meta: { tableNames: [pages, translatedBlocks].map(getTableName) },
    placeholderData: keepPreviousData,
  });
}
