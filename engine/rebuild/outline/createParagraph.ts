import type { Block } from '../../../src/domain/blocks';
import { mergeBoxes } from '../../../src/domain/geometry';
import type { Direction, LanguageCode } from '../../../src/domain/languages';
import { splitIntoRuns, type InlineStyle, type RichText } from '../../../src/domain/richText';
import { isDarkColor } from '../../office/text/textColors';
import { COLORS } from '../pageStyle';
import type { OutlineParagraph } from './outline';

interface ParagraphOptions {
  pageIndex: number;
  direction: Direction;
  language: LanguageCode | null;
  isTranslation: boolean;
  /** True for a translation that is written below its source. */
  isBelowSource: boolean;
}

const MAX_HEADING_LEVEL = 6;
const MAX_LIST_LEVEL = 8;
/** Lighter text needs a dark background, which a rebuilt document does not have. */
const MAX_TEXT_LUMA = 150;
/** Other schemes can run code or read local files, and relative links lead nowhere. */
const SAFE_LINK_PATTERN = /^(https?:\/\/|mailto:|tel:)[^\s"<>\\]+$/i;
const LINE_BREAK_PATTERN = /\r\n?|[\v\f\u2028\u2029]/g;
const UNWRITABLE_CHARACTER_PATTERN = /[^\P{Cc}\t\n]|[\p{Cs}\ufffe\uffff]/gu;

export function cleanText(text: string): string {
  return text.replace(LINE_BREAK_PATTERN, '\n').replace(UNWRITABLE_CHARACTER_PATTERN, '');
}

function resolveStyle(style: InlineStyle, isBelowSource: boolean): InlineStyle {
  const { bold, italic, underline, superscript, linkUrl } = style;
  if (linkUrl && SAFE_LINK_PATTERN.test(linkUrl)) {
    return {
      bold,
      italic,
      superscript,
      underline: true,
      color: COLORS.link,
      linkUrl: cleanText(linkUrl),
    };
  }
  const sourceColor = isDarkColor(style.color ?? '', MAX_TEXT_LUMA) ? style.color : undefined;
  const color = isBelowSource ? COLORS.translation : sourceColor;
  return { bold, italic, underline, superscript, color };
}

/** Returns a paragraph that shows `richText` in the role and style of `block`. */
export function createParagraph(
  block: Block,
  richText: RichText,
  options: ParagraphOptions,
): OutlineParagraph {
  const { pageIndex, direction, language, isTranslation, isBelowSource } = options;
  const {
    bold,
    italic,
    color,
    fontSize = null,
    headingLevel = 1,
    listMarker = '•',
    listLevel = 0,
  } = block.style;
  const runs = splitIntoRuns(richText)
    .map(({ text, span, placeholder }) => ({
      ...resolveStyle(
        { bold, italic, color, ...span?.style, ...placeholder?.style },
        isBelowSource,
      ),
      text: cleanText(placeholder?.displayText ?? text),
    }))
    .filter((run) => run.text);
  const isListItem = block.kind === 'list_item' || block.style.listMarker !== undefined;
  const list = {
    marker: isBelowSource ? '' : cleanText(listMarker),
    level: Math.min(listLevel, MAX_LIST_LEVEL),
  };
  return {
    type: 'paragraph',
    runs,
    direction,
    language,
    alignment: block.style.alignment ?? 'start',
    headingLevel:
      block.kind === 'heading' ? Math.min(Math.max(headingLevel, 1), MAX_HEADING_LEVEL) : null,
    list: isListItem ? list : null,
    isTranslation,
    origin: {
      pageIndex,
      anchor: block.anchor,
      container: block.geometry?.container ?? null,
      fontSize,
    },
    bbox:
      block.bbox && block.geometry?.markerBox
        ? mergeBoxes([block.bbox, block.geometry.markerBox])
        : block.bbox,
  };
}
