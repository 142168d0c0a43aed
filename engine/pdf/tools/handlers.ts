import type { DocumentHandle } from '../../../src/domain/engine/documentApi';
import type { PdfFeatures, PdfToolsApi } from '../../../src/domain/engine/pdfToolsApi';
import { AppError } from '../../../src/domain/errors';
import type { DocumentStore } from '../../document/documentStore';
import type { OpenedDocument } from '../../document/openedDocument';
import type { EngineRuntime, Handlers } from '../../runtime';
import { lookUp, lookUpDictionary } from '../objects/dictionaries';
import { addSignature } from './addSignature';
import { assemblePdf, type PageSelection } from './assemble/assemblePdf';
import { loadSourcePdf, type SourcePdf } from './assemble/sourcePdf';
import { compressPdf } from './compressPdf';
import { readTree } from './pdfCollections';
import { addWatermark, renderWatermarkText } from './watermark';

function inspectPdf({ document, fields }: SourcePdf): PdfFeatures {
  const files = lookUpDictionary(lookUpDictionary(document.catalog, 'Names'), 'EmbeddedFiles');
  return {
    hasCertificateSignature: fields.some((field) =>
      lookUp(lookUpDictionary(field, 'V'), 'ByteRange'),
    ),
    hasAttachments: readTree(files, 'Names').length > 0,
  };
}

/** The user chose among PDFium's pages. Where pdf-lib finds others, an index names the wrong page. */
function checkPageCount(source: SourcePdf, { info }: OpenedDocument): void {
  const pageCount = source.document.getPageCount();
  if (pageCount === info.pages.length) return;
  throw new AppError(
    'damaged_file',
    `pdf-lib finds pageCount=${pageCount}, and PDFium ${info.pages.length}`,
  );
}

export function createPdfToolsHandlers(
  runtime: EngineRuntime,
  store: DocumentStore,
): Handlers<PdfToolsApi> {
  /** Kept while the handle is open, so that a split parses its file once. */
  const parsedSources = new WeakMap<OpenedDocument, SourcePdf>();

  async function getSource(handle: DocumentHandle): Promise<SourcePdf> {
    const document = store.getDocument(handle);
    const source = parsedSources.get(document) ?? (await loadSourcePdf(document.bytes));
    checkPageCount(source, document);
    parsedSources.set(document, source);
    return source;
  }

  async function getCheckedBytes(handle: DocumentHandle): Promise<Uint8Array> {
    await getSource(handle);
    return store.getDocument(handle).bytes;
  }

  return {
    'tools.assemble': async ({ sources }) => {
      const selections: PageSelection[] = [];
      for (const { handle, pages } of sources)
        selections.push({ source: await getSource(handle), pages });
      return assemblePdf(selections);
    },
    'tools.compress': async ({ handle, level }, context) => {
      const bytes = await getCheckedBytes(handle);
      return {
        bytes: await compressPdf(runtime, bytes, level, context),
        originalSizeBytes: bytes.length,
      };
    },
    'tools.addWatermark': async ({ handle, watermark }, context) =>
      addWatermark(runtime, await getCheckedBytes(handle), watermark, context),
    'tools.renderWatermarkText': (text) => renderWatermarkText(runtime, text),
    'tools.addSignature': async ({ handle, pngBytes, placement }) =>
      addSignature(await getCheckedBytes(handle), pngBytes, placement),
    'tools.inspect': async ({ handle }) => inspectPdf(await getSource(handle)),
  };
}
