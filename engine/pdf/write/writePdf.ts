import type { PDFDocument, PDFPage } from 'pdf-lib';

import type { TranslatedPage } from '../../../src/domain/blocks';
import { reportUnpositionedBlocks } from '../../../src/domain/blockReports';
import { AppError } from '../../../src/domain/errors';
import type { BlockReport, ExportContent, WrittenFile } from '../../../src/domain/exports';
import { getLanguageDirection, type LanguageCode } from '../../../src/domain/languages';
import { sortBy } from '../../layout/collections';
import type { CallContext, EngineRuntime } from '../../runtime';
import { deleteEntries, lookUpDictionary } from '../objects/dictionaries';
import { savePdf } from '../objects/pdfFile';
import { setReadingDirection } from '../objects/readingDirection';
import { copyPage, joinSideBySide } from './bilingualPages';
import { translateOutlineTitles } from './outlineTitles';
import { appendContinuationPages } from './overflow';
import { getSourceDirection } from './pageMirror';
import { makeSearchable } from './searchablePage';
import { translatePage, type TranslationTarget } from './translatePage';
import { withWriterSession, type SourcePdf, type WriterSession } from './writerSession';

interface PdfWriteOptions {
  pages: TranslatedPage[];
  content: ExportContent;
  targetLanguage: LanguageCode | null;
}

export function getPdfPage(pdfPages: PDFPage[], pageIndex: number): PDFPage {
  const pdfPage = pdfPages[pageIndex];
  if (!pdfPage)
    throw new AppError('damaged_file', `The page tree has no page at pageIndex=${pageIndex}`);
  return pdfPage;
}

function updateCatalog(document: PDFDocument, language: LanguageCode): void {
  const { catalog } = document;
  document.setLanguage(language);
  setReadingDirection(document, getLanguageDirection(language));
  // Tags and XFA describe the source text. Without them, screen readers and viewers use the page.
  deleteEntries(catalog, ['StructTreeRoot', 'MarkInfo', 'Perms', 'NeedsRendering']);
  deleteEntries(lookUpDictionary(catalog, 'AcroForm'), ['XFA']);
}

/** Each language stands on the side that it is read from; otherwise the original comes first. */
function getOriginalSide({ pairs }: TranslatedPage): 'left' | 'right' {
  return getSourceDirection(pairs.map((pair) => pair.source)) === 'rtl' ? 'right' : 'left';
}

async function writeTranslation(
  session: WriterSession,
  { pages, content }: PdfWriteOptions,
  language: LanguageCode,
  context: CallContext,
): Promise<BlockReport[]> {
  const { document } = session;
  const pdfPages = [...document.getPages()];
  const target: TranslationTarget = { language, overflows: [] };
  const report: BlockReport[] = [];
  for (const [index, page] of sortBy(pages, ({ pageIndex }) => pageIndex).entries()) {
    const pdfPage = getPdfPage(pdfPages, page.pageIndex);
    const original = content === 'translated' ? null : copyPage(pdfPage);
    if (original) await makeSearchable(session, original, page);
    report.push(...(await translatePage(session, pdfPage, page, target)).report);
    deleteEntries(pdfPage.node, ['Thumb', 'PieceInfo']);
    if (original && content === 'interleaved')
      document.insertPage(page.pageIndex + index, original);
    if (original && content === 'sideBySide')
      joinSideBySide(pdfPage, original, getOriginalSide(page));
    await context.reportProgress((index + 1) / pages.length);
  }
  await appendContinuationPages(session, target.overflows, language);
  translateOutlineTitles(
    document,
    pages.flatMap(({ pairs }) => pairs),
  );
  updateCatalog(document, language);
  return report;
}

async function writeOriginal(
  session: WriterSession,
  pages: TranslatedPage[],
  context: CallContext,
): Promise<BlockReport[]> {
  const pdfPages = session.document.getPages();
  for (const [index, page] of pages.entries()) {
    await makeSearchable(session, getPdfPage(pdfPages, page.pageIndex), page);
    await context.reportProgress((index + 1) / pages.length);
  }
  const blocks = pages.flatMap(({ pairs }) => pairs.map((pair) => pair.source));
  if (blocks.some((block) => block.ocrSource !== 'native'))
    setReadingDirection(session.document, getSourceDirection(blocks));
  return reportUnpositionedBlocks(pages, 'original');
}

export function writePdf(
  runtime: EngineRuntime,
  source: SourcePdf,
  options: PdfWriteOptions,
  context: CallContext,
): Promise<WrittenFile> {
  const { pages, content, targetLanguage } = options;
  return withWriterSession(runtime, source, async (session) => {
    const report =
      content === 'original' || targetLanguage === null
        ? await writeOriginal(session, pages, context)
        : await writeTranslation(session, options, targetLanguage, context);
    session.painter.embedFonts();
    return { bytes: await savePdf(session.document), report };
  });
}
