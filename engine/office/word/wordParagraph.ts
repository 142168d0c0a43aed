import type { BlockKind, BlockStyle } from '../../../src/domain/blocks';
import type { Part } from '../package/relationships';
import {
  encodeInlineItems,
  findDominantFormat,
  isTextItem,
  type InlineContent,
} from '../text/inlineContent';
import { createElement, findChild, type XmlElement } from '../xml/xmlElement';
import { groupFields, type WordItem } from './fields';
import { readAtoms } from './paragraphAtoms';
import { addWrappers, type RunFormatCache, type WordFormat } from './runFormat';
import type { ListItem, WordNumbering } from './wordNumbering';
import { getValue } from './wordSchema';
import { findPropertyValue, type PropertyChain, type WordStyles } from './wordStyles';
import { getCommonWrappers, type WrappedElement } from './wrappedElements';

export interface ParagraphContext {
  part: Part;
  styles: WordStyles;
  runFormats: RunFormatCache;
  numbering: WordNumbering;
  countNoteReference(reference: XmlElement): string;
}

export interface WordParagraph {
  element: XmlElement;
  /** What the paragraph inherits, without its own `w:pPr`. */
  inheritedChain: PropertyChain;
  content: InlineContent<WordFormat, WrappedElement>;
  listItem: ListItem | undefined;
  /** `owner` is a run, or the `w:pPr` for the format of the paragraph mark. */
  readFormat(owner: XmlElement): WordFormat;
  kind: BlockKind;
  style: BlockStyle;
}

const ALIGNMENTS: Record<string, BlockStyle['alignment']> = {
  center: 'center',
  right: 'end',
  end: 'end',
  both: 'justify',
  distribute: 'justify',
};

const BODY_TEXT_OUTLINE_LEVEL = 9;

/** Returns the properties of `paragraph`, followed by those that it inherits. */
export function getPropertyChain(
  paragraph: Pick<WordParagraph, 'element' | 'inheritedChain'>,
): PropertyChain {
  const properties = findChild(paragraph.element, 'w:pPr');
  return properties ? [properties, ...paragraph.inheritedChain] : paragraph.inheritedChain;
}

function getHeadingLevel(styleName: string, chain: PropertyChain): number | undefined {
  if (/^title$/i.test(styleName)) return 1;
  const namedLevel = /^heading ?([1-9])$/i.exec(styleName)?.[1];
  if (namedLevel) return Number(namedLevel);
  const outlineLevel = Number(findPropertyValue(chain, 'w:outlineLvl'));
  return outlineLevel < BODY_TEXT_OUTLINE_LEVEL ? outlineLevel + 1 : undefined;
}

/** Text outside every span may lie only in the wrappers that surround all of the text. */
function chooseBaseFormat(items: WordItem[], readFormat: WordParagraph['readFormat']): WordFormat {
  const textItems = items.filter(isTextItem).filter(({ text }) => text.trim() !== '');
  const wrappers = getCommonWrappers(textItems.map(({ format }) => format));
  const candidates = textItems.filter(({ format }) => format.wrappers.length === wrappers.length);
  return findDominantFormat(candidates) ?? addWrappers(readFormat(createElement('w:r')), wrappers);
}

export function readWordParagraph(element: XmlElement, context: ParagraphContext): WordParagraph {
  const { styles, runFormats, part, countNoteReference } = context;
  const styleId = getValue(element, 'w:pPr', 'w:pStyle');
  const inheritedChain = styles.getParagraphChain(styleId, 'w:pPr');
  const chain = getPropertyChain({ element, inheritedChain });

  let wrapperCount = 0;
  const createWrapperId = (): number => (wrapperCount += 1);
  const readFormat = (run: XmlElement): WordFormat => runFormats.getFormat(run, styleId);
  const atoms = readAtoms(element, [], { part, readFormat, createWrapperId, countNoteReference });
  const items = groupFields(atoms, createWrapperId);
  const baseFormat = chooseBaseFormat(items, readFormat);

  const listItem = context.numbering.countItem(chain);
  const headingLevel = getHeadingLevel(styles.getStyleName(styleId), chain);
  const bodyKind = listItem?.marker ? 'list_item' : 'paragraph';
  return {
    element,
    inheritedChain,
    content: encodeInlineItems(items, baseFormat),
    listItem,
    readFormat,
    kind: headingLevel ? 'heading' : bodyKind,
    style: {
      fontSize: baseFormat.fontSize,
      bold: baseFormat.style.bold,
      italic: baseFormat.style.italic,
      color: baseFormat.style.color,
      alignment: ALIGNMENTS[findPropertyValue(chain, 'w:jc') ?? ''],
      headingLevel,
      listMarker: listItem?.marker,
      listLevel: listItem?.level,
    },
  };
}
