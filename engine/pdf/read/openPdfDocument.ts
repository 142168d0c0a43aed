import { markPageContinuation } from '../../../src/domain/continuation';
import type { PageInfo, ReadPage } from '../../../src/domain/engine/documentApi';
import type { OpenedDocument } from '../../document/openedDocument';
import type { EngineRuntime } from '../../runtime';
import {
  getPageSize,
  isEncrypted,
  openPdfiumDocument,
  saveDecryptedCopy,
  type PdfiumDocument,
} from './pdfiumDocument';
import { createPageReader } from './readPage';
import { renderPage } from './renderPage';

function listPages(document: PdfiumDocument): PageInfo[] {
  return Array.from({ length: document.pageCount }, (_, pageIndex) => ({
    ...getPageSize(document, pageIndex),
    label: null,
  }));
}

/** A page's first paragraph may continue the page before, which is kept so it is read only once. */
function createContinuingReader(
  document: PdfiumDocument,
  bytes: Uint8Array,
): (pageIndex: number) => Promise<ReadPage> {
  const readPage = createPageReader(document, bytes);
  let lastPage: ReadPage | null = null;
  return async (pageIndex) => {
    if (pageIndex > 0 && lastPage?.pageIndex !== pageIndex - 1) {
      lastPage = await readPage(pageIndex - 1);
    }
    const previousBlocks = pageIndex > 0 && lastPage ? lastPage.blocks : [];
    lastPage = await readPage(pageIndex);
    return { ...lastPage, blocks: markPageContinuation(previousBlocks, lastPage.blocks) };
  };
}

function wrapDocument(document: PdfiumDocument, bytes: Uint8Array): OpenedDocument {
  const wasEncrypted = isEncrypted(document);
  const decryptedBytes = wasEncrypted ? saveDecryptedCopy(document) : bytes;
  const readNextPage = createContinuingReader(document, decryptedBytes);
  return {
    info: { format: 'pdf', fileExtension: 'pdf', pages: listPages(document), wasEncrypted },
    bytes: decryptedBytes,
    async readPages(pageIndexes, context) {
      const pages: ReadPage[] = [];
      for (const pageIndex of pageIndexes) {
        pages.push(await readNextPage(pageIndex));
        await context.reportProgress(pages.length / pageIndexes.length);
      }
      return pages;
    },
    async renderPage({ pageIndex, pixelWidth, format }) {
      const image = await renderPage(document, pageIndex, pixelWidth);
      const encoded = await document.runtime.imageCodec.encodeImage(image, format);
      return { bytes: encoded, format, width: image.width, height: image.height };
    },
    close: document.close,
  };
}

export async function openPdfDocument(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  password?: string,
): Promise<OpenedDocument> {
  const document = await openPdfiumDocument(runtime, bytes, password);
  try {
    return wrapDocument(document, bytes);
  } catch (error) {
    document.close();
    throw error;
  }
}
