import type { DocumentApi, DocumentHandle } from '../../src/domain/engine/documentApi';
import { AppError } from '../../src/domain/errors';
import { MAX_PAGE_COUNT } from '../../src/domain/limits';
import type { EngineRuntime, Handlers } from '../runtime';
import type { DocumentStore } from './documentStore';
import { openDocument } from './openDocument';
import type { OpenedDocument } from './openedDocument';

type OptionalMethod = 'readPages' | 'renderPage' | 'readFigure' | 'writeTranslation';

function checkPageCount(document: OpenedDocument): void {
  const pageCount = document.info.pages.length;
  if (pageCount >= 1 && pageCount <= MAX_PAGE_COUNT) return;
  document.close?.();
  if (pageCount === 0) throw new AppError('empty_file', 'The document has no pages');
  throw new AppError('too_many_pages', `pageCount=${pageCount} exceeds ${MAX_PAGE_COUNT}`, {
    limit: MAX_PAGE_COUNT,
  });
}

export function createDocumentHandlers(
  runtime: EngineRuntime,
  store: DocumentStore,
): Handlers<DocumentApi> {
  function getDocumentWith(
    handle: DocumentHandle,
    method: OptionalMethod,
  ): Required<OpenedDocument> {
    const document = store.getDocument(handle);
    if (!document[method])
      throw new Error(`format=${document.info.format} does not support ${method}`);
    return document as Required<OpenedDocument>;
  }

  return {
    'document.open': async ({ bytes, fileName, password }) => {
      const document = await openDocument(runtime, bytes, { fileName, password });
      checkPageCount(document);
      return { ...document.info, handle: store.addDocument(document) };
    },
    'document.close': async ({ handle }) => {
      store.closeDocument(handle);
      return null;
    },
    'document.readPages': async ({ handle, pageIndexes }, context) =>
      getDocumentWith(handle, 'readPages').readPages(pageIndexes, context),
    'document.readDecryptedBytes': async ({ handle }) => store.getDocument(handle).bytes.slice(),
    'document.renderPage': async ({ handle, ...options }) =>
      getDocumentWith(handle, 'renderPage').renderPage(options),
    'document.readFigure': async ({ handle, anchor }) =>
      getDocumentWith(handle, 'readFigure').readFigure(anchor),
    'document.writeTranslation': async ({ handle, ...translation }, context) =>
      getDocumentWith(handle, 'writeTranslation').writeTranslation(translation, context),
  };
}
