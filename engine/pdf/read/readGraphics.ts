import {
  getBoxArea,
  intersectBoxes,
  intersectsBox,
  mergeBoxes,
  padBox,
  type Box,
} from '../../../src/domain/geometry';
import type { BulletShape } from './drawnBullets';
import type { ColoredFill } from './highlights';
import { listLayerNames } from './markedContent';
import { multiplyMatrices, transformBox, UNIT_SQUARE, type Matrix } from './matrix';
import { readFloat, readString, withMemory, type Pointer } from './pdfium';
import type { PdfiumPage } from './pdfiumDocument';
import { readMatrix } from './readCharacters';
import { readClip, readPath, type Clip, type ObjectReader, type Shapes } from './readPath';

export const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_PATH = 2;
export const FPDF_PAGEOBJ_IMAGE = 3;
export const FPDF_PAGEOBJ_FORM = 5;
const FS_MATRIX_BYTES = 24;
const MIN_SCAN_PAGE_SHARE = 0.85;
/** A larger fill over text is more likely a watermark pattern than a cover. */
const MAX_COVER_PAGE_SHARE = 0.5;
/** Scanners write these; an overlay with transparency is usually Flate-encoded. */
const SCAN_FILTERS = ['DCTDecode', 'JPXDecode', 'CCITTFaxDecode', 'JBIG2Decode'];
const DRAWING_GAP_POINTS = 2;
/** The parts of one drawing are drawn together, so only the latest clusters are searched. */
const RECENT_CLUSTER_COUNT = 16;

export interface TextObjectBounds {
  pointer: Pointer;
  bounds: Box;
  /** The bounds of its clipping paths. */
  clip: Box;
  layerNames: string[];
}

/** An opaque rectangle or a scan, which hides the text objects drawn before it. */
interface Cover {
  box: Box;
  textObjectCount: number;
  layerNames: string[];
}

/** Boxes are in display space. */
export interface PageGraphics extends Shapes {
  images: Box[];
  /** In drawing order. */
  textObjects: TextObjectBounds[];
  covers: Cover[];
  coloredFills: ColoredFill[];
  bulletShapes: BulletShape[];
}

interface Traversal extends ObjectReader {
  pageArea: number;
  graphics: PageGraphics;
}

/** What an object inherits from the page or form that holds it. */
interface Placement {
  matrix: Matrix;
  clip: Clip;
  isOpaque: boolean;
  layerNames: string[];
}

function addCover(
  { graphics }: Traversal,
  box: Box,
  { clip, isOpaque, layerNames }: Placement,
): void {
  if (!isOpaque || !clip.isRectangle) return;
  const textObjectCount = graphics.textObjects.length;
  graphics.covers.push({ box: intersectBoxes(box, clip.box), textObjectCount, layerNames });
}

function addImage(traversal: Traversal, image: Pointer, placement: Placement): void {
  const { pdfium, pageArea, graphics } = traversal;
  const box = intersectBoxes(transformBox(placement.matrix, UNIT_SQUARE), placement.clip.box);
  if (getBoxArea(box) === 0) return;
  graphics.images.push(box);
  if (getBoxArea(box) < MIN_SCAN_PAGE_SHARE * pageArea) return;
  const lastFilterIndex = pdfium.FPDFImageObj_GetImageFilterCount(image) - 1;
  const filter = readString(pdfium, (buffer, byteCount) =>
    pdfium.FPDFImageObj_GetImageFilter(image, lastFilterIndex, buffer, byteCount),
  );
  if (SCAN_FILTERS.includes(filter)) addCover(traversal, box, placement);
}

function addPath(traversal: Traversal, path: Pointer, placement: Placement): void {
  const { graphics, pageArea } = traversal;
  const { shapes, filledRectangle, fillColor, bulletShape } = readPath(
    traversal,
    path,
    placement.matrix,
  );
  const clipBox = placement.clip.box;
  for (const type of ['rules', 'fills', 'drawings'] as const) {
    for (const box of shapes[type]) {
      if (intersectsBox(box, clipBox)) graphics[type].push(intersectBoxes(box, clipBox));
    }
  }
  if (bulletShape && intersectsBox(bulletShape.box, clipBox))
    graphics.bulletShapes.push(bulletShape);
  if (filledRectangle && fillColor)
    graphics.coloredFills.push({ box: filledRectangle, color: fillColor });
  if (filledRectangle && getBoxArea(filledRectangle) < MAX_COVER_PAGE_SHARE * pageArea) {
    addCover(traversal, filledRectangle, placement);
  }
}

function readBounds({ pdfium, buffer }: ObjectReader, object: Pointer, matrix: Matrix): Box {
  pdfium.FPDFPageObj_GetBounds(object, buffer, buffer + 4, buffer + 8, buffer + 12);
  return transformBox(matrix, [0, 1, 2, 3].map((index) => readFloat(pdfium, buffer, index)) as Box);
}

function addObject(traversal: Traversal, object: Pointer, parent: Placement): void {
  const { pdfium, buffer, graphics } = traversal;
  const type = pdfium.FPDFPageObj_GetType(object);
  const clip = readClip(traversal, object, parent.matrix, parent.clip);
  const layerNames = [...parent.layerNames, ...listLayerNames(pdfium, object)];
  if (type === FPDF_PAGEOBJ_TEXT) {
    const bounds = readBounds(traversal, object, parent.matrix);
    graphics.textObjects.push({ pointer: object, bounds, clip: clip.box, layerNames });
    return;
  }
  if (!pdfium.FPDFPageObj_GetMatrix(object, buffer)) return;
  const matrix = multiplyMatrices(readMatrix(pdfium, buffer), parent.matrix);
  const isOpaque = parent.isOpaque && !pdfium.FPDFPageObj_HasTransparency(object);
  const placement = { matrix, clip, isOpaque, layerNames };
  if (type === FPDF_PAGEOBJ_PATH) addPath(traversal, object, placement);
  if (type === FPDF_PAGEOBJ_IMAGE) addImage(traversal, object, placement);
  if (type !== FPDF_PAGEOBJ_FORM) return;
  const childCount = pdfium.FPDFFormObj_CountObjects(object);
  for (let index = 0; index < childCount; index++) {
    addObject(traversal, pdfium.FPDFFormObj_GetObject(object, index), placement);
  }
}

/** Merges the boxes of shapes that touch into one box for each drawing. */
export function clusterDrawings(drawings: Box[]): Box[] {
  const clusters: Box[] = [];
  for (const drawing of drawings) {
    const searchBox = padBox(drawing, DRAWING_GAP_POINTS);
    const recent = clusters.splice(-RECENT_CLUSTER_COUNT);
    const touching = recent.filter((cluster) => intersectsBox(cluster, searchBox));
    clusters.push(...recent.filter((cluster) => !touching.includes(cluster)));
    clusters.push(mergeBoxes([drawing, ...touching]));
  }
  return clusters;
}

export function readGraphics(page: PdfiumPage): PageGraphics {
  const { pdfium, width, height } = page;
  const graphics: PageGraphics = {
    rules: [],
    fills: [],
    drawings: [],
    images: [],
    textObjects: [],
    covers: [],
    coloredFills: [],
    bulletShapes: [],
  };
  const clip: Clip = { box: [0, 0, width, height], isRectangle: true };
  const placement = { matrix: page.userToDisplay, clip, isOpaque: true, layerNames: [] };
  withMemory(pdfium, FS_MATRIX_BYTES, (buffer) => {
    const traversal = { pdfium, buffer, pageArea: width * height, graphics };
    const objectCount = pdfium.FPDFPage_CountObjects(page.pointer);
    for (let index = 0; index < objectCount; index++) {
      addObject(traversal, pdfium.FPDFPage_GetObject(page.pointer, index), placement);
    }
  });
  return graphics;
}
