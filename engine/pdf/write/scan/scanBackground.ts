/** The background of a scanned page: one image, from which the translated text is erased. */
import { mergeIntoTypedArray, PDFName } from 'pdf-lib';

import type { Block } from '../../../../src/domain/blocks';
import {
  getBoxHeight,
  getBoxWidth,
  padBox,
  scaleBox,
  type Box,
} from '../../../../src/domain/geometry';
import type { RgbaImage } from '../../../../src/domain/images';
import { lookUpDictionary } from '../../objects/dictionaries';
import { formatColor } from '../../read/colors';
import { multiplyMatrices } from '../../read/matrix';
import { formatNumbers } from '../content/formatOperators';
import { rewriteContent } from '../content/rewriteContent';
import { extendFigures } from '../figures';
import { embedJpeg, PAGE_JPEG_QUALITY } from '../imagePages';
import type { PageBackground } from '../pageBackground';
import type { PageMirror } from '../pageMirror';
import { findVisibleText, type PageSource } from '../pageSource';
import { replaceContent } from '../sourcePage';
import { createTextFrame } from '../textFrame';
import { IDENTITY } from '../transforms';
import { createDecorationTest } from '../decorations';
import type { WriterSession } from '../writerSession';
import { eraseInk } from './eraseInk';
import { findMarks } from './findMarks';
import { flipPixels } from './flipPixels';
import { createBoxMask } from './pixelRegion';
import { choosePixelWidth, renderWithoutText } from './renderScan';
import { findSignatures } from './signatures';

/** OCR's boxes can miss accents and punctuation at their edges. */
const ERASE_PADDING_EM = 0.3;
const KEPT_TEXT_PADDING_POINTS = 1.2;
const RULE_PADDING_POINTS = 0.4;
const SCAN_RESOURCE_NAME = 'TwinleafScan';

/** Returns the color of the block's ink. */
function eraseBlock(
  image: RgbaImage,
  block: Block,
  pixelsPerPoint: number,
  protectedMask: Uint8Array,
): string | null {
  const { lines, markerBox } = block.geometry!;
  const padding = ERASE_PADDING_EM * createTextFrame(block)!.fontSize;
  const isMulticolored = block.codes.some((code) => code.style?.color);
  const colors = [...lines.map((line) => line.bbox), ...(markerBox ? [markerBox] : [])].map((box) =>
    eraseInk(image, scaleBox(padBox(box, padding), pixelsPerPoint), protectedMask, isMulticolored),
  );
  return colors[0] ? formatColor(colors[0]) : null;
}

function mirrorScan(
  image: RgbaImage,
  mirror: PageMirror,
  rules: Box[],
  pixelsPerPoint: number,
): void {
  const axis = mirror.reflection[0] < 0 ? 'x' : 'y';
  const crossingRules = rules.filter(
    (rule) => getBoxHeight(rule) > getBoxWidth(rule) === (axis === 'x') && !mirror.findRegion(rule),
  );
  const ruleMask = createBoxMask(
    crossingRules.map((rule) => scaleBox(rule, pixelsPerPoint)),
    image,
  );
  // A rigid region is flipped twice, once on its own and once with the page.
  for (const region of mirror.rigidRegions)
    flipPixels(image, scaleBox(region, pixelsPerPoint), axis, ruleMask);
  flipPixels(image, [0, 0, image.width, image.height], axis);
}

/** A watermark that was added on top of the scan stays text, and a signature stays an image. */
async function writeScan(
  { runtime, document }: WriterSession,
  source: PageSource,
  image: RgbaImage,
  mirror: PageMirror,
): Promise<void> {
  const { page, glyphOwners } = source;
  const signatures = findSignatures(source.items);
  const visibleText = findVisibleText(source);
  const { bytes, resources } = rewriteContent(source.content, {
    pageTransform: IDENTITY,
    getGlyphTransform(glyph, item) {
      const owner = glyphOwners.get(glyph);
      return visibleText.has(item) && !(owner && source.replacedBlocks.has(owner))
        ? IDENTITY
        : null;
    },
    getPaintTransform: (item) => (signatures.has(item) ? mirror.getRigidTransform(item.box) : null),
    getAreaTransform: () => IDENTITY,
  });
  const jpeg = await embedJpeg(
    document,
    await runtime.imageCodec.encodeImage(image, 'jpeg', PAGE_JPEG_QUALITY),
  );
  lookUpDictionary(resources, 'XObject')?.set(PDFName.of(SCAN_RESOURCE_NAME), jpeg.ref);
  const matrix = multiplyMatrices(
    [page.width, 0, 0, -page.height, 0, page.height],
    page.displayToUser,
  );
  const drawing = `q ${formatNumbers(matrix)} cm /${SCAN_RESOURCE_NAME} Do Q\n`;
  replaceContent(page.pdfPage, { bytes: mergeIntoTypedArray(drawing, bytes), resources });
}

export async function createScanBackground(
  session: WriterSession,
  source: PageSource,
): Promise<PageBackground> {
  const { page, blocks, replacedBlocks, layout } = source;
  const image = renderWithoutText(
    await session.openRenderer(),
    source.pageIndex,
    choosePixelWidth(source),
    'graphics',
  );
  const pixelsPerPoint = image.width / page.width;
  const isDecoration = createDecorationTest(replacedBlocks);
  const rules = (layout?.rules ?? [])
    .filter((rule) => !isDecoration(rule))
    .map((rule) => padBox(rule, RULE_PADDING_POINTS));
  const keptBoxes = [...source.keptBoxes.values()].map((box) =>
    padBox(box, KEPT_TEXT_PADDING_POINTS),
  );
  const graphics = layout?.graphics ?? [];
  const protectedMask = createBoxMask(
    [...rules, ...keptBoxes].map((box) => scaleBox(box, pixelsPerPoint)),
    image,
  );
  const inkColors = new Map<Block, string>();
  for (const block of replacedBlocks) {
    const color = eraseBlock(image, block, pixelsPerPoint, protectedMask);
    if (color) inkColors.set(block, color);
  }
  const { straightEdges, marks } = findMarks(image, page, keptBoxes);
  return {
    obstacles: [...rules, ...graphics, ...straightEdges, ...marks],
    findRigidBoxes: () => [
      ...extendFigures([...graphics, ...marks], straightEdges, blocks),
      ...keptBoxes,
    ],
    inkColors,
    write(mirror) {
      if (mirror.reflection !== IDENTITY) mirrorScan(image, mirror, rules, pixelsPerPoint);
      return writeScan(session, source, image, mirror);
    },
  };
}
