import { getFirstStrongDirection, getTranslationDirection } from '../../../src/domain/direction';
import {
  getLanguageDirection,
  type Direction,
  type LanguageCode,
} from '../../../src/domain/languages';
import type { RichText } from '../../../src/domain/richText';
import { decodeInlineItems } from '../../office/text/inlineContent';
import { splitRunsByDirection } from '../directionalRuns';
import { changesDirection, type FlowTranslation } from '../flowDocument';
import type { RtfRowDefinition } from './readRtfBody';
import { escapeRtfText } from './rtfCharacters';
import { formatProperties } from './rtfState';
import type { RtfParagraph } from './rtfStory';
import type { RtfNode, RtfReplacements } from './rtfTree';
import { formatRunWords } from './runWords';

type RtfOutput = (string | RtfNode)[];

interface RunOptions {
  direction: Direction;
  language: LanguageCode | null;
  /** True for the second version of a bilingual paragraph, which repeats no picture or footnote. */
  isCopy: boolean;
}

const LIST_PROPERTIES = ['ls', 'ilvl', 'fi', 'outlinelevel'];
const CELL_GAP_TWIPS = 108;

function writeRuns({ content }: RtfParagraph, richText: RichText, options: RunOptions): RtfOutput {
  const runs = decodeInlineItems(content, richText).flatMap((item) =>
    item.type === 'text'
      ? [{ text: item.text, format: item.format, node: null as RtfNode | null }]
      : item.contents
          .filter(({ isRepeatable }) => isRepeatable || !options.isCopy)
          .map(({ node, format }) => ({ text: '', format, node })),
  );
  return splitRunsByDirection(runs, options.direction).flatMap(
    ({ text, format, node, direction }) => {
      const isInLanguage = options.language && direction === getLanguageDirection(options.language);
      const words = formatRunWords(
        formatProperties(format.character),
        direction,
        isInLanguage ? options.language : null,
      );
      const run = node
        ? [`{\\plain${words} `, node, '}']
        : [`{\\plain\\uc1${words} ${escapeRtfText(text)}}`];
      return format.link ? ['{\\field', format.link.instruction, '{\\fldrslt', ...run, '}}'] : run;
    },
  );
}

function getSourceDirection({ content }: RtfParagraph): Direction {
  return getFirstStrongDirection(content.richText.text) ?? 'ltr';
}

/** Returns the words that mirror `paragraph` for `direction`; none if its text already runs so. */
function formatDirectionWords(paragraph: RtfParagraph, direction: Direction): string {
  const { alignment, li, ri, lin, rin } = paragraph.properties;
  const wasRtl = paragraph.properties.direction?.name === 'rtlpar';
  if (getSourceDirection(paragraph) === direction)
    return wasRtl === (direction === 'rtl') ? '' : `\\${direction}par`;
  // `\ql` and `\qr` name sides of the page, while indents follow the direction.
  const side = alignment?.name ?? (wasRtl ? 'qr' : 'ql');
  const mirroredSide = { ql: 'qr', qr: 'ql' }[side] ?? side;
  const [start, end] = [lin ?? li, rin ?? ri].map((indent) => indent?.parameter ?? 0);
  return `\\${direction}par\\${mirroredSide}\\li${start}\\ri${end}\\lin${start}\\rin${end}`;
}

function writeSourceRuns(paragraph: RtfParagraph): RtfOutput {
  const options = { direction: getSourceDirection(paragraph), language: null, isCopy: false };
  return writeRuns(paragraph, paragraph.content.richText, options);
}

function replaceContent(
  replacements: RtfReplacements,
  { nodes }: RtfParagraph,
  output: RtfOutput,
): void {
  nodes.forEach((node, index) => replacements.set(node, index === 0 ? output : []));
}

/**
 * LibreOffice takes a paragraph's properties from its first text and Word from its terminator, so
 * both get them. The groups keep them from carrying over to the next paragraph.
 */
function writeTranslated(
  replacements: RtfReplacements,
  paragraph: RtfParagraph,
  directionWords: string,
  runs: RtfOutput,
): void {
  const { terminator } = paragraph;
  if (!terminator) return replaceContent(replacements, paragraph, [directionWords, ...runs]);
  replaceContent(replacements, paragraph, [`{${directionWords}`, ...runs, '}']);
  if (directionWords) replacements.set(terminator, [`{${directionWords}`, terminator, '}']);
}

function formatCopyWords(paragraph: RtfParagraph, directionWords: string): string {
  return `\\pard${formatProperties(paragraph.properties, LIST_PROPERTIES)}${directionWords}`;
}

function writeInterleaved(
  replacements: RtfReplacements,
  paragraph: RtfParagraph,
  directionWords: string,
  runs: RtfOutput,
): void {
  const { terminator } = paragraph;
  const words = formatCopyWords(paragraph, directionWords);
  if (terminator) {
    replacements.set(terminator, [`\\par{${words}`, ...runs, terminator, '}']);
    return;
  }

  replaceContent(replacements, paragraph, [
    ...writeSourceRuns(paragraph),
    `\\par${words}`,
    ...runs,
  ]);
}

function writeSideBySide(
  replacements: RtfReplacements,
  paragraph: RtfParagraph,
  directionWords: string,
  runs: RtfOutput,
  textWidth: number,
): void {
  const { terminator, listMarker, properties } = paragraph;

  replaceContent(replacements, paragraph, [
    `{\\trowd\\trgaph${CELL_GAP_TWIPS}\\cellx${Math.round(textWidth / 2)}\\cellx${textWidth}`,
    `\\pard${formatProperties(properties, ['itap'])}\\intbl`,
    listMarker?.node ?? '',
    ...writeSourceRuns(paragraph),
    `\\cell${formatCopyWords(paragraph, directionWords).replace('\\itap0', '')}\\intbl`,
    ...runs,
    '\\cell\\row}',
  ]);
  if (listMarker) replacements.set(listMarker.node, []);
  if (terminator?.name === 'par') replacements.set(terminator, []);
}

function mirrorRow(
  replacements: RtfReplacements,
  { start, directionControls }: RtfRowDefinition,
): void {
  const wasRtl = directionControls.some(({ name }) => name !== 'ltrrow');
  replacements.set(start, [wasRtl ? '\\trowd\\ltrrow ' : '\\trowd\\rtlrow\\taprtl ']);
  for (const control of directionControls) replacements.set(control, []);
}

/** The anchor of each of `paragraphs` is its index. */
export function planRtfReplacements(
  source: { paragraphs: RtfParagraph[]; rowDefinitions: RtfRowDefinition[]; textWidth: number },
  request: FlowTranslation,
): RtfReplacements {
  const { pairsByAnchor, content, targetLanguage } = request;
  const replacements: RtfReplacements = new Map();
  const translatedTables = new Set<number>();
  for (const [index, paragraph] of source.paragraphs.entries()) {
    const translation = pairsByAnchor.get(String(index))?.translation;
    if (!translation) continue;
    const direction = getTranslationDirection(translation.text, targetLanguage);
    const words = formatDirectionWords(paragraph, direction);
    const runs = writeRuns(paragraph, translation, {
      direction,
      language: targetLanguage,
      isCopy: content !== 'translated',
    });
    const canBeRow = paragraph.storyKind === 'body' && !paragraph.tableRef && paragraph.terminator;
    if (content === 'translated') writeTranslated(replacements, paragraph, words, runs);
    else if (content === 'interleaved' || !canBeRow)
      writeInterleaved(replacements, paragraph, words, runs);
    else writeSideBySide(replacements, paragraph, words, runs, source.textWidth);
    if (paragraph.tableRef) translatedTables.add(paragraph.tableRef.table);
  }
  if (content === 'translated' && changesDirection(request)) {
    for (const row of source.rowDefinitions) {
      if (translatedTables.has(row.table)) mirrorRow(replacements, row);
    }
  }
  return replacements;
}
