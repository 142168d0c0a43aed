import { t } from 'i18next';

import type { BadgeProps } from '../../design/Badge';
import type { LibraryItem } from '../../storage/libraryRepository';

/** Returns the one state of a document that matters most to its owner. */
export function getDocumentBadge({
  document,
  translations,
  warningCount,
}: LibraryItem): BadgeProps {
  const [translation] = translations;
  if (document.isCapturing) return { tone: 'warning', label: t('library.unfinishedScan') };
  if (translation?.status === 'queued' || translation?.status === 'running') {
    return {
      tone: 'accent',
      label: t('library.translating', { percent: translation.progressPercent }),
    };
  }
  if (document.status === 'draft') return { tone: 'neutral', label: t('library.reading') };
  if (warningCount > 0)
    return {
      tone: 'warning',
      icon: 'warning',
      label: t('common.warningCount', { count: warningCount }),
    };
  if (translation?.status === 'partial') return { tone: 'warning', label: t('library.partial') };
  if (translation?.status === 'done')
    return { tone: 'success', icon: 'check', label: t('common.translated') };
  if (translation?.status === 'failed')
    return { tone: 'error', label: t('library.translationFailed') };
  if (document.status === 'failed') return { tone: 'error', label: t('library.readingFailed') };
  return { tone: 'accent', label: t('library.recognized') };
}
