import { t } from 'i18next';

import type { SourceKind } from '../../domain/documents';
import type { TranslationRange } from '../../domain/segments/requestPlan';

export function getPageUnit(sourceKind: SourceKind): 'page' | 'sheet' | 'slide' {
  if (sourceKind === 'xlsx') return 'sheet';
  return sourceKind === 'pptx' ? 'slide' : 'page';
}

/** "Pages 2–3", "Slide 4" or "Page 1, 6 paragraphs". */
export function formatRange(range: TranslationRange, sourceKind: SourceKind): string {
  const unit = getPageUnit(sourceKind);
  const first = range.firstPageIndex + 1;
  const last = range.lastPageIndex + 1;
  if (first !== last) return t(`translate.${unit}Range`, { first, last });
  const page = t(`translate.${unit}Number`, { first });
  return range.paragraphCount
    ? t('translate.partOfPage', { page, count: range.paragraphCount })
    : page;
}
