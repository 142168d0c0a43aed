import type { TextUnit } from '../officeContent';
import type { Part } from '../package/relationships';
import { formatListNumber, normalizeBullet } from '../text/listNumbers';
import { createElement, getChildren, getNumber, type XmlElement } from '../xml/xmlElement';
import {
  findInheritedChild,
  FONT_SIZE_UNITS_PER_POINT,
  getDrawingBlockStyle,
  getParagraphChain,
  readDrawingParagraph,
  type DrawingParagraph,
} from './drawingParagraph';
import { writeDrawingParagraph } from './writeDrawingParagraph';

/** An element whose children are `a:p`, such as `p:txBody` or `c:rich`. */
export interface TextBody {
  element: XmlElement;
  partName: string;
  paragraphs: DrawingParagraph[];
  /** One for each paragraph that has text. */
  units: TextUnit[];
}

const LIST_LEVEL_COUNT = 9;

/** Text in a shape is left-aligned by default. `fontSize` is in points. */
export function createShapeDefaultStyle(fontSize?: number): XmlElement {
  const sz = fontSize ? String(fontSize * FONT_SIZE_UNITS_PER_POINT) : undefined;
  const levels = Array.from({ length: LIST_LEVEL_COUNT }, (_, level) =>
    createElement(`a:lvl${level + 1}pPr`, { algn: 'l' }, [createElement('a:defRPr', { sz })]),
  );
  return createElement('a:lstStyle', {}, levels);
}

/** `scheme` is an `a:buAutoNum` type such as `alphaLcParenR`. */
function formatAutoNumber(value: number, scheme: string): string {
  const letterCase = scheme.includes('Uc') ? 'upper' : 'lower';
  const system = { alpha: 'Letter', roman: 'Roman' }[scheme.slice(0, 5)] ?? '';
  const number = formatListNumber(value, letterCase + system);
  if (scheme.endsWith('ParenBoth')) return `(${number})`;
  if (scheme.endsWith('ParenR')) return `${number})`;
  return scheme.endsWith('Plain') ? number : `${number}.`;
}

/** Updates `counters`, which holds the last number of each list level. */
function countListItem(
  paragraph: DrawingParagraph,
  counters: Map<number, number>,
): string | undefined {
  const { level } = paragraph;
  const chain = getParagraphChain(paragraph);
  const bullet = findInheritedChild(chain, 'a:buNone', 'a:buChar', 'a:buAutoNum', 'a:buBlip');
  const count = (counters.get(level) ?? 0) + 1;
  for (const counterLevel of counters.keys()) {
    if (counterLevel >= level) counters.delete(counterLevel);
  }
  if (!bullet || bullet.name === 'a:buNone') return undefined;
  if (bullet.name !== 'a:buAutoNum') return normalizeBullet(bullet.attributes.char);
  counters.set(level, count);
  const value = (getNumber(bullet, 'startAt') ?? 1) + count - 1;
  return formatAutoNumber(value, bullet.attributes.type ?? '');
}

/** `inheritedStyles` are the list styles behind the body's own, in order of precedence. */
export function readTextBody(
  element: XmlElement,
  part: Part,
  inheritedStyles: XmlElement[] = [],
): TextBody {
  const listStyles = [...getChildren(element, 'a:lstStyle'), ...inheritedStyles];
  const paragraphs = getChildren(element, 'a:p').map((paragraph) =>
    readDrawingParagraph(paragraph, part, listStyles),
  );
  const counters = new Map<number, number>();
  const units = paragraphs
    .filter(({ content }) => content.richText.text !== '')
    .map((paragraph): TextUnit => {
      const listMarker = countListItem(paragraph, counters);
      const listStyle = listMarker && { listMarker, listLevel: paragraph.level };
      return {
        partName: part.name,
        richText: paragraph.content.richText,
        kind: listMarker ? 'list_item' : 'paragraph',
        style: { ...getDrawingBlockStyle(paragraph), ...listStyle },
        writeTranslation(translation, { targetLanguage }) {
          writeDrawingParagraph(paragraph, translation, targetLanguage);
        },
      };
    });
  return { element, partName: part.name, paragraphs, units };
}
