/** A story is a flow of paragraphs and tables: the body, a header, a note or a text box. */
import type { TableRef } from '../../../src/domain/blocks';
import type { Size } from '../../../src/domain/geometry';
import { readGraphics } from '../drawing/graphicParts';
import { findPicturePartName } from '../drawing/pictures';
import type { TextFrame } from '../drawing/textFit';
import type { TextUnit } from '../officeContent';
import { enableBilingualText } from '../text/bilingualUnits';
import { attachDuplicates, getDisplayText } from '../text/textUnits';
import { findDescendants, getChildren, type XmlElement } from '../xml/xmlElement';
import { getTextBoxArea, type TextBox } from './textBoxes';
import { getDrawingSize } from './wordDrawings';
import { readWordParagraph, type ParagraphContext } from './wordParagraph';
import { readTableRows } from './wordTables';
import type { LocatedParagraph, WordWriter } from './wordWriter';

export type StoryEvent =
  | { type: 'unit'; unit: TextUnit }
  | { type: 'picture'; partName: string; size: Size }
  /** Precedes the units of the paragraph. */
  | { type: 'paragraph'; paragraph: LocatedParagraph }
  | { type: 'diagramShape'; frame: TextFrame }
  | { type: 'textBox'; textBox: TextBox }
  /** Precedes a paragraph or a table row that is not inside a table. */
  | { type: 'boundary' };

export interface StoryContext extends ParagraphContext {
  writer: WordWriter;
  createTableId(): number;
  ancestors: XmlElement[];
  tableRef?: TableRef;
  section?: XmlElement;
}

const DRAWING_NAMES = ['mc:AlternateContent', 'w:drawing', 'w:pict', 'w:object'];

export function getEventUnits(events: StoryEvent[]): TextUnit[] {
  return events.flatMap((event) => (event.type === 'unit' ? event.unit : []));
}

function createUnitEvent(unit: TextUnit): StoryEvent {
  return { type: 'unit', unit };
}

function createParagraphUnit(paragraph: LocatedParagraph, context: StoryContext): TextUnit | null {
  const { kind, style, partName, content } = paragraph;
  const { tableRef, writer } = context;
  const unit = { partName, style, tableRef, kind: tableRef ? 'table_cell' : kind } as const;
  if (content.richText.text.trim() !== '') {
    return {
      ...unit,
      richText: content.richText,
      writeTranslation: (translation, options) =>
        writer.writeParagraph(paragraph, translation, options),
    };
  }
  const text = getDisplayText(content.richText).trim();
  return text === '' ? null : { ...unit, richText: { text, codes: [] } };
}

/** Each branch shows the same content to a different version of Word. */
function readAlternateContent(element: XmlElement, context: StoryContext): StoryEvent[] {
  const [first = [], ...others] = getChildren(element).map((branch, index) => {
    const branchContext =
      index === 0 ? context : { ...context, numbering: context.numbering.createScratchCopy() };
    return findChildBlock(branch)
      ? readStory(branch, branchContext)
      : readDrawings(branch, branchContext);
  });
  const otherEvents = others.flat();
  const unmatchedUnits = attachDuplicates(getEventUnits(first), getEventUnits(otherEvents));
  const layoutEvents = otherEvents.filter(({ type }) => type === 'paragraph' || type === 'textBox');
  return [...first, ...layoutEvents, ...unmatchedUnits.map(createUnitEvent)];
}

function findChildBlock(parent: XmlElement): XmlElement | undefined {
  return getChildren(parent).find(({ name }) => name === 'w:p' || name === 'w:tbl');
}

function readTextBoxes(
  drawing: XmlElement,
  stories: XmlElement[],
  context: StoryContext,
): StoryEvent[] {
  const ancestors = [...context.ancestors, drawing];
  const events = stories
    .flatMap((story) => readStory(story, { ...context, section: undefined, ancestors }))
    .filter(({ type }) => type !== 'boundary');
  const area = getTextBoxArea(drawing);
  if (!area) return events;
  const paragraphs = events.flatMap((event) => (event.type === 'paragraph' ? event.paragraph : []));
  return [
    ...events,
    { type: 'textBox', textBox: { area, paragraphs, units: getEventUnits(events) } },
  ];
}

function readDrawing(drawing: XmlElement, context: StoryContext): StoryEvent[] {
  if (drawing.name === 'mc:AlternateContent') return readAlternateContent(drawing, context);
  const stories = findDescendants(drawing, 'w:txbxContent');
  const { units, cachedLabels, frames } = readGraphics(context.part, drawing);
  const partName = stories.length > 0 ? undefined : findPicturePartName(context.part, drawing);
  const size = getDrawingSize(drawing);
  return [
    ...readTextBoxes(drawing, stories, context),
    ...(partName && size ? [{ type: 'picture', partName, size } as const] : []),
    ...[...units, ...cachedLabels].map(enableBilingualText).map(createUnitEvent),
    ...frames.map((frame) => ({ type: 'diagramShape', frame }) as const),
  ];
}

function readDrawings(parent: XmlElement, context: StoryContext): StoryEvent[] {
  return findDescendants(parent, ...DRAWING_NAMES).flatMap((drawing) =>
    readDrawing(drawing, context),
  );
}

function readParagraph(element: XmlElement, context: StoryContext): StoryEvent[] {
  const { part, ancestors, section } = context;
  const paragraph = {
    ...readWordParagraph(element, context),
    partName: part.name,
    ancestors,
    section,
  };
  const unit = createParagraphUnit(paragraph, context);
  return [
    { type: 'paragraph', paragraph },
    ...(unit ? [createUnitEvent(unit)] : []),
    ...readDrawings(element, context),
  ];
}

function readTable(table: XmlElement, context: StoryContext): StoryEvent[] {
  const tableId = context.createTableId();
  return readTableRows(table).flatMap((cells, row) => {
    const events = cells.flatMap(({ element, rowElement, position }) =>
      readStory(element, {
        ...context,
        ancestors: [...context.ancestors, table, rowElement],
        tableRef: { table: tableId, ...position },
      }),
    );
    const continuesMerge = cells.some(({ position }) => position.row < row);
    return context.tableRef || continuesMerge ? events : [{ type: 'boundary' } as const, ...events];
  });
}

/** Reads one child of a story. Other elements, such as content controls, are searched through. */
export function readStoryElement(element: XmlElement, context: StoryContext): StoryEvent[] {
  if (element.name === 'w:tbl') return readTable(element, context);
  if (element.name === 'mc:AlternateContent') return readAlternateContent(element, context);
  if (element.name !== 'w:p') return readStory(element, context);
  const events = readParagraph(element, context);
  return context.tableRef ? events : [{ type: 'boundary' }, ...events];
}

export function readStory(container: XmlElement, context: StoryContext): StoryEvent[] {
  const childContext = { ...context, ancestors: [...context.ancestors, container] };
  return getChildren(container).flatMap((element) => readStoryElement(element, childContext));
}
