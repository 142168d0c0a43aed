import { PDFArray, PDFDict, PDFName, type PDFPage } from 'pdf-lib';

import type { Block } from '../../../src/domain/blocks';
import { mergeBoxes, type Box } from '../../../src/domain/geometry';
import {
  deleteEntries,
  listElements,
  listNumbers,
  lookUp,
  lookUpName,
} from '../objects/dictionaries';
import { multiplyMatrices, transformBox, transformPoint, type Matrix } from '../read/matrix';
import type { DrawnBlock } from './drawBlock';
import type { PageMirror } from './pageMirror';
import type { SourcePage } from './sourcePage';
import { IDENTITY } from './transforms';
import { findTranslatedBoxes } from './translatedBoxes';

export interface Annotation {
  dictionary: PDFDict;
  subtype: string | undefined;
  /** In display space. */
  box: Box;
}

const POINT_LIST_KEYS = ['QuadPoints', 'Vertices', 'L', 'CL'];
/** These point at words, so they follow the words' translation. */
const TEXT_SUBTYPES = new Set(['Link', 'Highlight', 'Underline', 'Squiggly', 'StrikeOut']);

export function listAnnotations({ pdfPage, userToDisplay }: SourcePage): Annotation[] {
  return listElements(lookUp(pdfPage.node, 'Annots')).flatMap((dictionary) => {
    if (!(dictionary instanceof PDFDict)) return [];
    const rectangle = listNumbers(lookUp(dictionary, 'Rect'));
    if (rectangle.length !== 4) return [];
    return {
      dictionary,
      subtype: lookUpName(dictionary, 'Subtype'),
      box: transformBox(userToDisplay, rectangle as Box),
    };
  });
}

export function isObstacle({ subtype = '' }: Annotation): boolean {
  return !TEXT_SUBTYPES.has(subtype) && subtype !== 'Popup';
}

function transformPoints(coordinates: number[], matrix: Matrix): number[] {
  return coordinates.flatMap((x, index) =>
    index % 2 === 0 ? transformPoint(matrix, [x, coordinates[index + 1] ?? 0]) : [],
  );
}

/** `transform` is a translation of display space. */
export function moveAnnotation(
  page: SourcePage,
  { dictionary, box }: Annotation,
  transform: Matrix,
): void {
  if (transform === IDENTITY) return;
  const { context } = dictionary;
  const displayToMoved = multiplyMatrices(transform, page.displayToUser);
  const userToMoved = multiplyMatrices(page.userToDisplay, displayToMoved);
  dictionary.set(PDFName.of('Rect'), context.obj(transformBox(displayToMoved, box)));
  for (const key of POINT_LIST_KEYS) {
    const coordinates = listNumbers(lookUp(dictionary, key));
    if (coordinates.length > 0)
      dictionary.set(PDFName.of(key), context.obj(transformPoints(coordinates, userToMoved)));
  }
  const strokes = listElements(lookUp(dictionary, 'InkList')).map((stroke) =>
    transformPoints(listNumbers(stroke), userToMoved),
  );
  if (strokes.length > 0) dictionary.set(PDFName.of('InkList'), context.obj(strokes));
}

function coverBoxes(page: SourcePage, { dictionary }: Annotation, boxes: Box[]): void {
  const { context } = dictionary;
  const corners = boxes.flatMap(([left, top, right, bottom]) =>
    [top, bottom].flatMap((y) => [left, y, right, y]),
  );
  dictionary.set(
    PDFName.of('Rect'),
    context.obj(transformBox(page.displayToUser, mergeBoxes(boxes))),
  );
  dictionary.set(
    PDFName.of('QuadPoints'),
    context.obj(transformPoints(corners, page.displayToUser)),
  );
  // Viewers redraw the appearance from the new points.
  deleteEntries(dictionary, ['AP']);
}

export function updateAnnotations(
  page: SourcePage,
  drawnBlocks: Map<Block, DrawnBlock>,
  mirror: PageMirror,
): void {
  for (const annotation of listAnnotations(page)) {
    const boxes = TEXT_SUBTYPES.has(annotation.subtype ?? '')
      ? findTranslatedBoxes(annotation.box, drawnBlocks)
      : [];
    if (boxes.length > 0) coverBoxes(page, annotation, boxes);
    else moveAnnotation(page, annotation, mirror.getRigidTransform(annotation.box));
  }
}

/** Makes a new list, since pages may share theirs. */
export function appendAnnotation({ pdfPage: { node } }: SourcePage, annotation: PDFDict): void {
  const existing = node.lookup(PDFName.Annots);
  const entries = existing instanceof PDFArray ? existing.asArray() : [];
  node.set(PDFName.Annots, node.context.obj([...entries, node.context.register(annotation)]));
}

/** Adds a link at `box`, in display space, to the height `targetY` in the user space of `target`. */
export function addPageLink(page: SourcePage, box: Box, target: PDFPage, targetY: number): void {
  const { context } = target.node;
  const link = context.obj({
    Type: 'Annot',
    Subtype: 'Link',
    Rect: transformBox(page.displayToUser, box),
    Border: [0, 0, 0],
    Dest: [target.ref, 'XYZ', null, targetY, null],
  });
  appendAnnotation(page, link);
}
