import { intersectsBox, mergeBoxes, padBox, type Box } from '../../../src/domain/geometry';
import { getBoxArea, intersectBoxes } from '../../layout/boxes';
import { multiplyMatrices, transformBox, type Matrix } from './matrix';
import { readString, withMemory, type Pointer } from './pdfium';
import type { PdfiumPage } from './pdfiumDocument';
import { readMatrix } from './readCharacters';
import { readPath, type ObjectReader, type Shapes } from './readPath';

const FPDF_PAGEOBJ_TEXT = 1;
const FPDF_PAGEOBJ_PATH = 2;
const FPDF_PAGEOBJ_IMAGE = 3;
const FPDF_PAGEOBJ_FORM = 5;
const FS_MATRIX_BYTES = 24;
const UNIT_SQUARE: Box = [0, 0, 1, 1];
const MIN_COVER_PAGE_SHARE = 0.85;
/** Scanners write these; an overlay with transparency is usually Flate-encoded. */
const SCAN_FILTERS = ['DCTDecode', 'JPXDecode', 'CCITTFaxDecode', 'JBIG2Decode'];
const DRAWING_GAP_POINTS = 2;
/** The parts of one drawing are drawn together, so only the latest clusters are searched. */
const RECENT_CLUSTER_COUNT = 16;

/** `matrix` maps the space of the page or form that holds the object to display space. */
export interface PlacedObject {
  pointer: Pointer;
  matrix: Matrix;
}

/** Boxes are in display space. */
export interface PageGraphics extends Shapes {
  images: Box[];
  /** In drawing order. */
  textObjects: PlacedObject[];
  /** Text objects that a scanned image of the whole page is drawn over. */
  coveredText: Set<Pointer>;
}

interface Traversal extends ObjectReader {
  pageBox: Box;
  graphics: PageGraphics;
}

function addImage(traversal: Traversal, image: Pointer, matrix: Matrix): void {
  const { pdfium, pageBox, graphics } = traversal;
  const box = intersectBoxes(transformBox(matrix, UNIT_SQUARE), pageBox);
  if (getBoxArea(box) === 0) return;
  graphics.images.push(box);
  if (getBoxArea(box) < MIN_COVER_PAGE_SHARE * getBoxArea(pageBox)) return;
  const lastFilterIndex = pdfium.FPDFImageObj_GetImageFilterCount(image) - 1;
  const filter = readString(pdfium, (buffer, byteCount) =>
    pdfium.FPDFImageObj_GetImageFilter(image, lastFilterIndex, buffer, byteCount),
  );
  if (!SCAN_FILTERS.includes(filter)) return;
  graphics.coveredText = new Set(graphics.textObjects.map(({ pointer }) => pointer));
}

function addObject(traversal: Traversal, object: Pointer, parentMatrix: Matrix): void {
  const { pdfium, buffer } = traversal;
  const type = pdfium.FPDFPageObj_GetType(object);
  if (type === FPDF_PAGEOBJ_TEXT) {
    traversal.graphics.textObjects.push({ pointer: object, matrix: parentMatrix });
    return;
  }
  if (!pdfium.FPDFPageObj_GetMatrix(object, buffer)) return;
  const matrix = multiplyMatrices(readMatrix(pdfium, buffer), parentMatrix);
  if (type === FPDF_PAGEOBJ_PATH) readPath(traversal, object, matrix, traversal.graphics);
  if (type === FPDF_PAGEOBJ_IMAGE) addImage(traversal, object, matrix);
  if (type !== FPDF_PAGEOBJ_FORM) return;
  const childCount = pdfium.FPDFFormObj_CountObjects(object);
  for (let index = 0; index < childCount; index++) {
    addObject(traversal, pdfium.FPDFFormObj_GetObject(object, index), matrix);
  }
}

/** Merges the boxes of shapes that touch into one box for each drawing. */
export function clusterDrawings(drawings: Box[]): Box[] {
  const clusters: Box[] = [];
  for (const drawing of drawings) {
    const reach = padBox(drawing, DRAWING_GAP_POINTS);
    const recent = clusters.splice(-RECENT_CLUSTER_COUNT);
    const touching = recent.filter((cluster) => intersectsBox(cluster, reach));
    clusters.push(...recent.filter((cluster) => !touching.includes(cluster)));
    clusters.push(mergeBoxes([drawing, ...touching]));
  }
  return clusters;
}

export function readGraphics(page: PdfiumPage): PageGraphics {
  const { pdfium } = page;
  const pageBox: Box = [0, 0, page.width, page.height];
  const graphics: PageGraphics = {
    rules: [],
    fills: [],
    drawings: [],
    images: [],
    textObjects: [],
    coveredText: new Set(),
  };
  withMemory(pdfium, FS_MATRIX_BYTES, (buffer) => {
    const traversal = { pdfium, buffer, pageBox, graphics };
    const objectCount = pdfium.FPDFPage_CountObjects(page.pointer);
    for (let index = 0; index < objectCount; index++) {
      addObject(traversal, pdfium.FPDFPage_GetObject(page.pointer, index), page.userToDisplay);
    }
  });
  const cropBoxes = (boxes: Box[]): Box[] =>
    boxes.filter((box) => intersectsBox(box, pageBox)).map((box) => intersectBoxes(box, pageBox));
  const { rules, fills, drawings } = graphics;
  return {
    ...graphics,
    rules: cropBoxes(rules),
    fills: cropBoxes(fills),
    drawings: cropBoxes(drawings),
  };
}
