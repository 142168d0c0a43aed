import { skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useWorkflowContext } from '../../shared/appContext';
import {
  getContentKey,
  getTranslatedPageRendering,
  type TranslatedPageRendering,
} from '../../workflows/translatedPageImage';
import type { PageViewProps } from './pageView';

/** Renders the translated page while the view shows it. */
export function useTranslatedPage(
  view: PageViewProps,
): UseQueryResult<TranslatedPageRendering & { uri: string }> {
  const context = useWorkflowContext();
  const translation = view.mode === 'original' ? null : view.translation;
  return useQuery({
    queryKey: ['translatedPageImage', view.page.id, translation?.id, getContentKey(view)],
    queryFn: translation
      ? async ({ signal }) => {
          const rendering = await getTranslatedPageRendering(
            context,
            { ...view, translation },
            signal,
          );
          return { ...rendering, uri: await context.files.getUri(rendering.imagePath) };
        }
      : skipToken,
    // A newer rendering deletes the file of this one.
    gcTime: 0,
  });
}
