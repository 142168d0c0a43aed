import { getBoxHeight, getBoxWidth, type Box, type Size } from '../../../src/domain/geometry';
import { readTextBody, type TextBody } from '../drawing/drawingUnits';
import { readGraphics } from '../drawing/graphicParts';
import { findPicturePartName } from '../drawing/pictures';
import type { TextFrame } from '../drawing/textFit';
import type { TextUnit } from '../officeContent';
import type { Part } from '../package/relationships';
import { attachDuplicates } from '../text/textUnits';
import { findChild, findDescendants, getChildren, type XmlElement } from '../xml/xmlElement';
import {
  findPlaceholder,
  getDefaultListStyles,
  isMarginType,
  isTitleType,
  resolveInheritance,
  type ShapeInheritance,
  type SlideTemplates,
} from './placeholders';
import { assignBoxes, createGroupMapper, getShapeBox, type BoxMapper } from './shapeGeometry';
import { readSlideTable, type SlideTable } from './slideTables';

/** What one shape, picture, table or chart adds to its slide. */
export interface SlideShape {
  units: TextUnit[];
  box: Box | undefined;
  bodies?: TextBody[];
  frames?: TextFrame[];
  table?: SlideTable;
  picturePartName?: string;
}

interface ShapeContext {
  part: Part;
  templates: SlideTemplates;
  mapBox: BoxMapper;
  /** The placeholders of a layout or master hold prompts, which a slide never shows. */
  isTemplate: boolean;
  createTableId(): number;
}

export function getBoxSize(box: Box | undefined): Size {
  return box ? { width: getBoxWidth(box), height: getBoxHeight(box) } : { width: 0, height: 0 };
}

function setPlaceholderKind(unit: TextUnit, placeholderType: string | undefined): void {
  if (isMarginType(placeholderType)) unit.kind = placeholderType === 'hdr' ? 'header' : 'footer';
  if (!isTitleType(placeholderType)) return;
  unit.kind = 'heading';
  unit.style = { ...unit.style, headingLevel: 1 };
}

function readTextShape(
  element: XmlElement,
  { placeholderType, propertyChain, listStyles }: ShapeInheritance,
  box: Box | undefined,
  part: Part,
): SlideShape {
  const body = readTextBody(element, part, listStyles);
  for (const unit of body.units) setPlaceholderKind(unit, placeholderType);
  assignBoxes(body.units, box);
  const frame = { body, propertyChain, ...getBoxSize(box), hasAutofit: true };
  return { units: body.units, box, bodies: [body], frames: [frame] };
}

function readGraphicFrame(
  element: XmlElement,
  box: Box | undefined,
  context: ShapeContext,
): SlideShape {
  const { part } = context;
  const tableElement = findDescendants(element, 'a:tbl').at(0);
  if (tableElement) {
    const frameBox: Box = box ?? [0, 0, 0, 0];
    // A table ignores the text styles of the placeholder that holds it.
    const options = { part, listStyles: getDefaultListStyles(context.templates), frameBox };
    const table = readSlideTable(tableElement, { ...options, table: context.createTableId() });
    const bodies = table.cells.map(({ body }) => body);
    return { units: bodies.flatMap(({ units }) => units), box, bodies, table };
  }
  const { units, cachedLabels, frames } = readGraphics(part, element);
  const allUnits = [...units, ...cachedLabels];
  assignBoxes(allUnits, box);
  return { units: allUnits, box, frames, picturePartName: findPicturePartName(part, element) };
}

/** Each branch shows the same shapes to a different version of PowerPoint. */
function readAlternateContent(element: XmlElement, context: ShapeContext): SlideShape[] {
  const [first = [], ...others] = getChildren(element).map((branch) => readShapes(branch, context));
  const firstUnits = first.flatMap(({ units }) => units);
  const otherShapes = others.flat().map((shape) => ({
    ...shape,
    units: attachDuplicates(firstUnits, shape.units),
    picturePartName: undefined,
  }));
  return [...first, ...otherShapes];
}

function readShape(element: XmlElement, context: ShapeContext): SlideShape | SlideShape[] {
  if (element.name === 'mc:AlternateContent') return readAlternateContent(element, context);
  if (element.name === 'p:grpSp') {
    return readShapes(element, { ...context, mapBox: createGroupMapper(element, context.mapBox) });
  }
  if (context.isTemplate && findPlaceholder(element)) return [];
  const inheritance = resolveInheritance(element, context.templates);
  const box = getShapeBox(inheritance.transform, context.mapBox);
  if (element.name === 'p:graphicFrame') return readGraphicFrame(element, box, context);
  if (element.name === 'p:pic') {
    return { units: [], box, picturePartName: findPicturePartName(context.part, element) };
  }
  const textBody = findChild(element, 'p:txBody');
  return textBody ? readTextShape(textBody, inheritance, box, context.part) : { units: [], box };
}

/** Returns the shapes in `container`, with groups flattened, from the back to the front. */
export function readShapes(container: XmlElement | undefined, context: ShapeContext): SlideShape[] {
  return getChildren(container).flatMap((element) => readShape(element, context));
}
