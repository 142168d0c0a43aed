import type { Figure } from '../../../src/domain/blocks';
import { hasLetters } from '../../../src/domain/direction';
import type { Box, Size } from '../../../src/domain/geometry';
import { getLanguageDirection, type Direction } from '../../../src/domain/languages';
import { sortBy } from '../../layout/collections';
import type { TextBody } from '../drawing/drawingUnits';
import { readTextBodies } from '../drawing/graphicParts';
import { createFigureAnchor } from '../drawing/pictures';
import { fitTextFrame } from '../drawing/textFit';
import { restoreAlignments, setDrawingDirection } from '../drawing/writeDrawingParagraph';
import type { OfficePage, TextUnit, WriteResult } from '../officeContent';
import { readPartByType, readPartsByType, type Part } from '../package/relationships';
import { isDirectionNeutral } from '../text/directionRuns';
import { createPlainUnits, getDisplayText } from '../text/textUnits';
import { findChild, findDescendants, getText } from '../xml/xmlElement';
import { getShapeClearance, isOverPicture } from './shapeClearance';
import type { SlideTemplates } from './placeholders';
import { mapSlideBox } from './shapeGeometry';
import { getBoxSize, readShapes, type SlideShape } from './shapeTree';
import { finishSlideTable, type SlideTable } from './slideTables';

export interface SlidePage extends OfficePage {
  part: Part;
  /** The slide's own shapes. */
  shapes: SlideShape[];
  /** Shapes with text of the layouts and masters that no earlier slide uses. */
  templateShapes: SlideShape[];
  noteShapes: SlideShape[];
  /** The boxes of the slide's shapes, and of those of its layout and master. */
  readObstacles(): Box[];
}

/** A growing table leaves this fraction of the slide's height free at the bottom. */
const BOTTOM_MARGIN_FRACTION = 0.05;

function readPartShapes(part: Part, templates: SlideTemplates, isTemplate = false): SlideShape[] {
  let tableCount = 0;
  const context = {
    part,
    templates,
    mapBox: mapSlideBox,
    isTemplate,
    createTableId: () => tableCount++,
  };
  return readShapes(findChild(part.root, 'p:cSld', 'p:spTree'), context);
}

/** Text on a layout or master repeats on many slides, like a footer. */
export function readTemplateShapes(part: Part, presentation: Part): SlideShape[] {
  const shapes = readPartShapes(part, { presentation: presentation.root }, true);
  for (const unit of shapes.flatMap(({ units }) => units)) {
    Object.assign(unit, { kind: 'footer', tableRef: undefined });
  }
  return shapes.filter(({ units }) => units.length > 0);
}

/** Notes have a page of their own, so their boxes are not on the slide. */
function readNoteShapes(slidePart: Part, presentation: Part): SlideShape[] {
  const shapes = readPartsByType(slidePart, 'notesSlide').flatMap((notes) =>
    readPartShapes(notes, { presentation: presentation.root }),
  );
  for (const unit of shapes.flatMap(({ units }) => units)) {
    if (unit.tableRef) unit.kind = 'paragraph';
    Object.assign(unit, { bbox: undefined, tableRef: undefined });
  }
  return shapes.filter(({ units }) => units.length > 0);
}

function readComments(slidePart: Part): TextUnit[] {
  return readPartsByType(slidePart, 'comments').flatMap((part) => [
    ...findDescendants(part.root, 'p:text').flatMap((text) =>
      createPlainUnits(part.name, text, getText(text)),
    ),
    ...readTextBodies(part).flatMap(({ units }) => units),
  ]);
}

function getReadingRank({ units }: SlideShape): number {
  const kind = units.at(0)?.kind;
  if (kind === 'heading') return 0;
  return kind === 'footer' ? 2 : 1;
}

function collectFigures(shapes: SlideShape[]): Figure[] {
  const figures: Figure[] = [];
  let blockIndex = 0;
  for (const { units, box, picturePartName } of shapes) {
    const size = getBoxSize(box);
    if (picturePartName && size.width > 0 && size.height > 0) {
      figures.push({
        ...size,
        anchor: createFigureAnchor(picturePartName, figures.length),
        blockIndex,
      });
    }
    blockIndex += units.length;
  }
  return figures;
}

/** Adds the layout and master of the slide to `visitedTemplateNames`. */
export function readSlide(
  part: Part,
  presentation: Part,
  size: Size,
  visitedTemplateNames: Set<string>,
): SlidePage {
  const layout = readPartByType(part, 'slideLayout');
  const master = readPartByType(layout, 'slideMaster');
  const templates = { presentation: presentation.root, layout: layout?.root, master: master?.root };
  const shapes = sortBy(readPartShapes(part, templates), getReadingRank);
  const templateShapes = [layout, master].flatMap((template) => {
    if (!template || visitedTemplateNames.has(template.name)) return [];
    visitedTemplateNames.add(template.name);
    return readTemplateShapes(template, presentation);
  });
  const noteShapes = readNoteShapes(part, presentation);
  const shapeUnits = [...shapes, ...templateShapes, ...noteShapes].flatMap(({ units }) => units);
  const units = [...shapeUnits, ...readComments(part)];
  return {
    ...size,
    label: null,
    units,
    figures: collectFigures(shapes),
    part,
    shapes,
    templateShapes,
    noteShapes,
    readObstacles: () =>
      [layout, master]
        .flatMap((template) => (template ? readPartShapes(template, templates, true) : []))
        .concat(shapes)
        .flatMap(({ box }) => (box ? [box] : [])),
  };
}

/** Numbers line up with the translated text around them. */
function alignUntranslatedParagraphs(body: TextBody, direction: Direction): void {
  for (const paragraph of body.paragraphs) {
    const text = getDisplayText(paragraph.content.richText);
    if (paragraph.translation || text === '' || hasLetters(text)) continue;
    setDrawingDirection(paragraph, isDirectionNeutral(text) ? direction : 'ltr', direction);
  }
}

/** Returns the top of the nearest shape below `table`, or else the slide's bottom margin. */
function findBottomLimit(table: SlideTable, { box }: SlideShape, slide: SlidePage): number {
  const tops = slide.shapes.flatMap(({ box: otherBox }) => {
    if (!box || !otherBox) return [];
    const [left, top, right] = otherBox;
    return top > table.top && left < box[2] && box[0] < right ? top : [];
  });
  return Math.min(slide.height * (1 - BOTTOM_MARGIN_FRACTION), ...tops);
}

/**
 * Keeps mirrored text off the pictures and shapes that its source text did not reach. Returns the
 * width in points to leave free at the start of its lines.
 */
function avoidObstacles(shape: SlideShape, slide: SlidePage, direction: Direction): number {
  const { box, bodies = [], table, units } = shape;
  const paragraphs = bodies.flatMap((body) => body.paragraphs);
  const isMirrored = paragraphs.some(({ unmirroredAlignment }) => unmirroredAlignment);
  if (!box || table || !isMirrored || !slide.shapes.includes(shape)) return 0;
  const pictures = slide.shapes.flatMap((other) =>
    other.picturePartName && other.box ? [other.box] : [],
  );
  // A label over a picture keeps its side, where the picture is known to have free space.
  if (units.length === 1 && isOverPicture(box, pictures, slide)) {
    restoreAlignments(paragraphs);
    return 0;
  }
  return getShapeClearance(box, slide.readObstacles(), direction);
}

export async function finishSlide(slide: SlidePage, result: WriteResult): Promise<void> {
  const direction = getLanguageDirection(result.targetLanguage);
  for (const shape of [...slide.shapes, ...slide.templateShapes, ...slide.noteShapes]) {
    const { bodies = [], frames = [], table } = shape;
    if (table || shape.units.some((unit) => result.outcomes.has(unit))) {
      for (const body of bodies) alignUntranslatedParagraphs(body, direction);
    }
    const clearance = avoidObstacles(shape, slide, direction);
    for (const frame of frames) await fitTextFrame(frame, result, clearance);
    if (table) await finishSlideTable(table, findBottomLimit(table, shape, slide), result);
  }
}
