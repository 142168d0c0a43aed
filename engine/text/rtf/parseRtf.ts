import type { Block, BlockKind, BlockStyle } from '../../../src/domain/blocks';
import { HALF_POINTS_PER_POINT, TWIPS_PER_POINT } from '../../office/word/wordSchema';
import { decodeByteString, encodeByteString } from '../byteStrings';
import { createFlowBlock, type FlowContent, type FlowImage } from '../flowDocument';
import { readRtfBody } from './readRtfBody';
import { readRtfHeader, type RtfHeader } from './rtfHeader';
import type { RtfParagraph } from './rtfStory';
import { findControl, getOwnText, parseRtfTree, serializeRtfTree, type RtfGroup } from './rtfTree';
import { planRtfReplacements } from './writeRtfTranslation';

const DEFAULT_FONT_SIZE_HALF_POINTS = 24;
/** Outline levels count from 0, and this one is body text. */
const BODY_OUTLINE_LEVEL = 9;

function getHeadingLevel({ properties }: RtfParagraph, header: RtfHeader): number | undefined {
  const outlineLevel = properties.outlinelevel?.parameter ?? BODY_OUTLINE_LEVEL;
  if (outlineLevel >= 0 && outlineLevel < BODY_OUTLINE_LEVEL) return outlineLevel + 1;
  return header.headingLevelsByStyle.get(properties.s?.parameter ?? 0);
}

function getAlignment({ properties }: RtfParagraph): BlockStyle['alignment'] {
  const endSide = properties.direction?.name === 'rtlpar' ? 'ql' : 'qr';
  const alignments = { qc: 'center', qj: 'justify', [endSide]: 'end' } as const;
  return alignments[properties.alignment?.name ?? ''];
}

function getBlockStyle(paragraph: RtfParagraph, header: RtfHeader): BlockStyle {
  const { character, style } = paragraph.content.baseFormat;
  const marker = paragraph.listMarker?.text;
  return {
    fontSize: (character.fs?.parameter ?? DEFAULT_FONT_SIZE_HALF_POINTS) / HALF_POINTS_PER_POINT,
    bold: style.bold,
    italic: style.italic,
    color: style.color,
    alignment: getAlignment(paragraph),
    headingLevel: getHeadingLevel(paragraph, header),
    ...(marker && {
      // A bullet is a character of a symbol font, which means nothing in any other font.
      listMarker: marker.length > 1 || /\p{N}/u.test(marker) ? marker : '•',
      listLevel: Math.max(paragraph.properties.ilvl?.parameter ?? 0, 0),
    }),
  };
}

function getBlockKind({ storyKind, tableRef }: RtfParagraph, style: BlockStyle): BlockKind {
  if (storyKind === 'header' || storyKind === 'footer') return storyKind;
  if (tableRef) return 'table_cell';
  if (style.headingLevel) return 'heading';
  return style.listMarker ? 'list_item' : 'paragraph';
}

function createBlock(paragraph: RtfParagraph, index: number, header: RtfHeader): Block {
  const style = getBlockStyle(paragraph, header);
  const fields = { kind: getBlockKind(paragraph, style), style, tableRef: paragraph.tableRef };
  return createFlowBlock(String(index), paragraph.content.richText, fields);
}

/** Puts the notes of each paragraph after it, or after its table. */
function insertNotes(paragraphs: RtfParagraph[]): RtfParagraph[] {
  let pendingNotes: RtfParagraph[][] = [];
  return paragraphs.flatMap((paragraph, index) => {
    pendingNotes.push(insertNotes(paragraph.notes));
    if (paragraph.tableRef && paragraphs[index + 1]?.tableRef) return [paragraph];
    const notes = pendingNotes.flat();
    pendingNotes = [];
    return [paragraph, ...notes];
  });
}

/** Returns null for metafiles and bitmaps, which no other format can show. */
function readPicture(group: RtfGroup, blockIndex: number): FlowImage | null {
  if (!findControl(group, 'pngblip') && !findControl(group, 'jpegblip')) return null;
  const digits = getOwnText(group).replace(/[^\da-f]/gi, '');
  const bytes = Uint8Array.from({ length: digits.length / 2 }, (_, index) =>
    Number.parseInt(digits.slice(2 * index, 2 * index + 2), 16),
  );
  const scale = (findControl(group, 'picscalex')?.parameter ?? 100) / 100;
  const width = ((findControl(group, 'picwgoal')?.parameter ?? 0) * scale) / TWIPS_PER_POINT;
  return { blockIndex, bytes, displayWidth: width > 0 ? width : null };
}

export function parseRtf(bytes: Uint8Array): FlowContent {
  const root = parseRtfTree(decodeByteString(bytes));
  const header = readRtfHeader(root);
  const body = readRtfBody(root, header);
  const paragraphs = insertNotes(body.paragraphs);
  const blockIndexes = new Map(paragraphs.map((paragraph, index) => [paragraph, index]));
  return {
    format: 'rtf',
    blocks: paragraphs.map((paragraph, index) => createBlock(paragraph, index, header)),
    pageBreakIndexes: new Set(
      paragraphs.flatMap(({ followsPageBreak }, index) => (followsPageBreak ? [index] : [])),
    ),
    images: body.pictures.flatMap(({ group, paragraphIndex }) => {
      const blockIndex = blockIndexes.get(body.paragraphs[paragraphIndex]) ?? paragraphs.length;
      return readPicture(group, blockIndex) ?? [];
    }),
    writeTranslation(translation) {
      const source = {
        paragraphs,
        rowDefinitions: body.rowDefinitions,
        textWidth: header.textWidth,
      };
      return encodeByteString(serializeRtfTree(root, planRtfReplacements(source, translation)));
    },
  };
}
