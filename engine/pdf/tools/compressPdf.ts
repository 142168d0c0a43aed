import { zlibSync } from 'fflate';
import { PDFName, PDFRawStream, type PDFObject } from 'pdf-lib';

import type { CompressionLevel } from '../../../src/domain/engine/pdfToolsApi';
import type { CallContext, EngineRuntime } from '../../runtime';
import { lookUp, lookUpName } from '../objects/dictionaries';
import { collectGarbage } from '../objects/garbageCollection';
import { loadPdf } from '../objects/pdfFile';
import { measureDrawnImages, type DrawnSizes } from './drawnImages';
import { recompressImage, type ImageSettings } from './recompressImage';

const IMAGE_SETTINGS: Record<CompressionLevel, ImageSettings> = {
  low: { dotsPerInch: 200, jpegQuality: 0.8 },
  medium: { dotsPerInch: 150, jpegQuality: 0.65 },
  high: { dotsPerInch: 100, jpegQuality: 0.5 },
};
/** The share of the progress that finding the images takes. */
const MEASURING_SHARE = 0.1;

/** XMP metadata must stay readable for tools that do not parse PDF. */
function deflateStream(object: PDFObject): PDFRawStream | null {
  if (!(object instanceof PDFRawStream) || lookUp(object.dict, 'Filter')) return null;
  if (lookUpName(object.dict, 'Type') === 'Metadata') return null;
  const deflated = PDFRawStream.of(object.dict.clone(), zlibSync(object.contents));
  deflated.dict.set(PDFName.of('Filter'), PDFName.of('FlateDecode'));
  deflated.dict.delete(PDFName.of('DecodeParms'));
  return deflated.contents.length < object.contents.length ? deflated : null;
}

/** Re-encodes pictures and packs the rest without loss. Returns `bytes` if that is no smaller. */
export async function compressPdf(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  level: CompressionLevel,
  { reportProgress }: CallContext,
): Promise<Uint8Array> {
  const document = await loadPdf(bytes);
  const { context } = document;
  const drawnSizes: DrawnSizes = new Map();
  const pages = document.getPages();
  for (const [index, page] of pages.entries()) {
    measureDrawnImages(page, drawnSizes);
    await reportProgress((MEASURING_SHARE * (index + 1)) / pages.length);
  }

  collectGarbage(context);
  let imageCount = 0;
  for (const [ref, object] of context.enumerateIndirectObjects()) {
    let replacement: PDFRawStream | null = null;
    if (object instanceof PDFRawStream && drawnSizes.has(object)) {
      replacement = await recompressImage(
        runtime,
        object,
        drawnSizes.get(object)!,
        IMAGE_SETTINGS[level],
      );
      imageCount += 1;
      await reportProgress(
        MEASURING_SHARE + ((1 - MEASURING_SHARE) * imageCount) / drawnSizes.size,
      );
    }
    context.assign(ref, replacement ?? deflateStream(object) ?? object);
  }
  // The color profiles of replaced images are unreachable now.
  collectGarbage(context);
  const compressed = await document.save({
    objectsPerTick: Infinity,
    useObjectStreams: true,
    updateFieldAppearances: false,
  });
  return compressed.length < bytes.length ? compressed : bytes;
}
