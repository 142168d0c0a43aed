import { AppError } from '../../../src/domain/errors';
import type { Box, Rotation, Size } from '../../../src/domain/geometry';
import type { EngineRuntime } from '../../runtime';
import { createFileAccess } from './fileAccess';
import { createDisplayMatrix, invertMatrix, type Matrix } from './matrix';
import {
  FS_RECTF_BYTES,
  loadPdfium,
  readBytes,
  readFloat,
  withMemory,
  type Pdfium,
  type Pointer,
} from './pdfium';

const FPDF_ERR_PASSWORD = 4;
const FPDF_ERR_SECURITY = 5;
const FPDF_REMOVE_SECURITY = 3;

export interface PdfiumDocument {
  runtime: EngineRuntime;
  pdfium: Pdfium;
  pointer: Pointer;
  pageCount: number;
  /** Runs the synchronous `callback` on a second parse of the file, whose font cache is empty. */
  withReopened<Result>(callback: (document: PdfiumDocument) => Result): Result;
  close(): void;
}

/** Its size is in points, as displayed. */
export interface PdfiumPage extends Size {
  document: PdfiumDocument;
  pdfium: Pdfium;
  pointer: Pointer;
  rotation: Rotation;
  userToDisplay: Matrix;
  displayToUser: Matrix;
}

function createOpenError(errorCode: number, password: string | undefined): AppError {
  const message = `FPDF_LoadCustomDocument failed with errorCode=${errorCode}`;
  if (errorCode === FPDF_ERR_PASSWORD) {
    return new AppError(password ? 'password_incorrect' : 'password_required', message);
  }
  return new AppError(
    errorCode === FPDF_ERR_SECURITY ? 'unsupported_type' : 'damaged_file',
    message,
  );
}

/** The caller must close the result. */
export async function openPdfiumDocument(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  password?: string,
): Promise<PdfiumDocument> {
  const pdfium = await loadPdfium(runtime);
  const file = createFileAccess(pdfium, bytes);
  const load = (): Pointer => pdfium.FPDF_LoadCustomDocument(file.pointer, password ?? '');
  const pointer = load();
  if (!pointer) {
    file.release();
    throw createOpenError(pdfium.FPDF_GetLastError(), password);
  }
  const document: PdfiumDocument = {
    runtime,
    pdfium,
    pointer,
    pageCount: pdfium.FPDF_GetPageCount(pointer),
    withReopened(callback) {
      const reopened = load();
      try {
        return callback({ ...document, pointer: reopened });
      } finally {
        pdfium.FPDF_CloseDocument(reopened);
      }
    },
    close() {
      pdfium.FPDF_CloseDocument(pointer);
      file.release();
    },
  };
  return document;
}

export async function withPdfiumDocument<Result>(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  callback: (document: PdfiumDocument) => Result | Promise<Result>,
): Promise<Result> {
  const document = await openPdfiumDocument(runtime, bytes);
  try {
    return await callback(document);
  } finally {
    document.close();
  }
}

export function isEncrypted({ pdfium, pointer }: PdfiumDocument): boolean {
  return pdfium.FPDF_GetSecurityHandlerRevision(pointer) !== -1;
}

export function saveDecryptedCopy({ pdfium, pointer }: PdfiumDocument): Uint8Array {
  const writer = pdfium.PDFiumExt_OpenFileWriter();
  try {
    if (!pdfium.FPDF_SaveAsCopy(pointer, writer, FPDF_REMOVE_SECURITY)) {
      throw new AppError('damaged_file', 'FPDF_SaveAsCopy failed');
    }
    const byteCount = pdfium.PDFiumExt_GetFileWriterSize(writer);
    return withMemory(pdfium, byteCount, (buffer) => {
      pdfium.PDFiumExt_GetFileWriterData(writer, buffer, byteCount);
      return readBytes(pdfium, buffer, byteCount);
    });
  } finally {
    pdfium.PDFiumExt_CloseFileWriter(writer);
  }
}

function createPageError(pageIndex: number): AppError {
  return new AppError('damaged_file', `The page at pageIndex=${pageIndex} cannot be loaded`);
}

/** Returns the displayed size in points, without parsing the page's content. */
export function getPageSize({ pdfium, pointer }: PdfiumDocument, pageIndex: number): Size {
  return withMemory(pdfium, FS_RECTF_BYTES, (buffer) => {
    if (!pdfium.FPDF_GetPageSizeByIndexF(pointer, pageIndex, buffer)) {
      throw createPageError(pageIndex);
    }
    return { width: readFloat(pdfium, buffer, 0), height: readFloat(pdfium, buffer, 1) };
  });
}

function readCropBox(pdfium: Pdfium, page: Pointer): Box {
  return withMemory(pdfium, FS_RECTF_BYTES, (buffer) => {
    pdfium.FPDF_GetPageBoundingBox(page, buffer);
    const [left, top, right, bottom] = [0, 1, 2, 3].map((index) =>
      readFloat(pdfium, buffer, index),
    );
    return [left, bottom, right, top];
  });
}

/** Loads a page for the duration of the synchronous `callback`. */
export function withPage<Result>(
  document: PdfiumDocument,
  pageIndex: number,
  callback: (page: PdfiumPage) => Result,
): Result {
  const { pdfium } = document;
  const pointer = pdfium.FPDF_LoadPage(document.pointer, pageIndex);
  if (!pointer) throw createPageError(pageIndex);
  try {
    const rotation = (pdfium.FPDFPage_GetRotation(pointer) * 90) as Rotation;
    if (rotation < 0) throw createPageError(pageIndex);
    const userToDisplay = createDisplayMatrix(readCropBox(pdfium, pointer), rotation);
    return callback({
      document,
      pdfium,
      pointer,
      rotation,
      userToDisplay,
      displayToUser: invertMatrix(userToDisplay),
      width: pdfium.FPDF_GetPageWidthF(pointer),
      height: pdfium.FPDF_GetPageHeightF(pointer),
    });
  } finally {
    pdfium.FPDF_ClosePage(pointer);
  }
}
