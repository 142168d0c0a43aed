import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { PageRecord } from '../storage/schema/documents';
import { getPageImagePath, type PageImageSize } from '../workflows/pageImages';
import { useWorkflowContext } from './appContext';

/** Returns a URI for the stored file at `path`, for use in an `Image`. */
export function useFileUri(path: string | null): string | undefined {
  const { files } = useWorkflowContext();
  return useQuery({
    queryKey: ['fileUri', path],
    queryFn: () => files.getUri(path ?? ''),
    enabled: path !== null,
  }).data;
}

/** Returns a URI for the image of the untranslated `page`, rendering it if necessary. */
export function usePageImageUri(page: PageRecord, size: PageImageSize): UseQueryResult<string> {
  const context = useWorkflowContext();
  return useQuery({
    queryKey: ['pageImage', page.id, page.imagePath, size],
    queryFn: async ({ signal }) =>
      context.files.getUri(await getPageImagePath(context, page, size, signal)),
  });
}
