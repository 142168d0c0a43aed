import { PDFName, type PDFDocument } from 'pdf-lib';

import type { SelectedPage } from '../../../../src/domain/engine/pdfToolsApi';
import { AppError } from '../../../../src/domain/errors';
import { MAX_PAGE_COUNT } from '../../../../src/domain/limits';
import { createPdf, savePdf } from '../../objects/pdfFile';
import { addMissingEntries, pickEntries } from '../pdfCollections';
import { joinForms } from './joinForms';
import { joinLayers } from './joinLayers';
import { joinNames } from './joinNames';
import { joinOutlines } from './joinOutlines';
import { joinStructure } from './joinStructure';
import { PageImport } from './pageImport';
import type { SourcePdf } from './sourcePdf';

export interface PageSelection {
  source: SourcePdf;
  pages: SelectedPage[];
}

/** Settings that describe no page. They come from the first source. */
const SETTING_KEYS = ['Lang', 'ViewerPreferences', 'PageLayout', 'OutputIntents', 'URI'];
/** The page tree is new, and the others hold signatures that no longer match the bytes. */
const OUTDATED_KEYS = ['Pages', 'Perms', 'DSS'];

function checkPageCount(selections: PageSelection[]): void {
  const pageCount = selections.reduce((count, { pages }) => count + pages.length, 0);
  if (pageCount === 0) throw new AppError('invalid_page_range', 'No page is selected');
  if (pageCount > MAX_PAGE_COUNT) {
    throw new AppError('too_many_pages', `pageCount=${pageCount} exceeds ${MAX_PAGE_COUNT}`, {
      limit: MAX_PAGE_COUNT,
    });
  }
}

function importPages(target: PDFDocument, selections: PageSelection[]): PageImport[] {
  let structureParentOffset = 0;
  return selections.map(({ source, pages }) => {
    const pageImport = new PageImport(source, target, pages, structureParentOffset);
    pageImport.copyPages();
    const numbers = [...source.structureParents.keys()];
    structureParentOffset += numbers.reduce((limit, number) => Math.max(limit, number + 1), 0);
    return pageImport;
  });
}

/** With every page of one file, all that its catalog says still holds, except for page labels. */
function copyWholeCatalog(
  target: PDFDocument,
  { source, copier }: PageImport,
  pages: SelectedPage[],
): void {
  const catalog = source.document.catalog.clone();
  const isReordered = pages.some(({ pageIndex }, index) => pageIndex !== index);
  for (const key of OUTDATED_KEYS) catalog.delete(PDFName.of(key));
  if (isReordered) catalog.delete(PDFName.of('PageLabels'));
  addMissingEntries(target.catalog, copier.copyDictionary(catalog));
}

function joinCatalogs(target: PDFDocument, imports: PageImport[]): void {
  const [{ source, copier }] = imports;
  const settings = pickEntries(source.document.catalog, SETTING_KEYS);
  addMissingEntries(target.catalog, copier.copyDictionary(settings));
  for (const join of [joinOutlines, joinNames, joinForms, joinLayers, joinStructure]) {
    join(target, imports);
  }
}

/** Builds a new file from the selected pages. Links, bookmarks, fields and tags follow them. */
export async function assemblePdf(selections: PageSelection[]): Promise<Uint8Array> {
  checkPageCount(selections);
  const target = await createPdf();
  const imports = importPages(target, selections);
  const [first] = imports;
  if (imports.length === 1 && !first.removesPages)
    copyWholeCatalog(target, first, selections[0].pages);
  else joinCatalogs(target, imports);
  target.context.trailerInfo.Info = first.copier.copyObject(
    first.source.document.context.trailerInfo.Info,
  );
  return savePdf(target);
}
