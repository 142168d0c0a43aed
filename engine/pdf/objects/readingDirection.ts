import { ReadingDirection, type PDFDocument } from 'pdf-lib';

import type { Direction } from '../../../src/domain/languages';
import { deleteEntries, lookUpDictionary } from './dictionaries';

/** Besides ordering spreads, it decides in which order recent PDFium extracts the words of a line. */
export function setReadingDirection({ catalog }: PDFDocument, direction: Direction): void {
  if (!lookUpDictionary(catalog, 'ViewerPreferences'))
    deleteEntries(catalog, ['ViewerPreferences']);
  catalog
    .getOrCreateViewerPreferences()
    .setReadingDirection(direction === 'rtl' ? ReadingDirection.R2L : ReadingDirection.L2R);
}
