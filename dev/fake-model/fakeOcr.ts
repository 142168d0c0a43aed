import sharp from 'sharp';

import { recognizePage } from '../../engine/ocr/recognizePage';
import { getImagePageSize, scaleBox } from '../../src/domain/geometry';
import type { LanguageCode } from '../../src/domain/languages';
import { nodeRuntime, silentCallContext } from '../node/nodeRuntime';

/** Reads the image with the engine's Tesseract, into the block form of the server's OCR prompt. */
export async function recognizeBlocks(
  imageBytes: Uint8Array,
  language: LanguageCode | null,
): Promise<object[]> {
  const pageSize = getImagePageSize(await sharp(imageBytes).metadata());
  const page = await recognizePage(
    nodeRuntime,
    { imageBytes, pageSize, language },
    silentCallContext,
  );
  return page.blocks.flatMap(({ kind, text, bbox, tableRef }) => {
    if (!bbox) return [];
    const [left, top, right, bottom] = scaleBox(bbox, 1 / pageSize.width, 1 / pageSize.height);
    const cell = tableRef && { table: tableRef.table, row: tableRef.row, column: tableRef.col };
    return [{ kind, text, left, top, right, bottom, cell }];
  });
}
