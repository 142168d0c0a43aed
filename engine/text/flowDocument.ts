/** What TXT, RTF and HTML share: blocks without positions, split into pages of similar length. */
import type { Block, Figure, TextPair } from '../../src/domain/blocks';
import { classifyDirection, getDominantDirection, hasLetters } from '../../src/domain/direction';
import type { ReadPage, SourceTranslation } from '../../src/domain/engine/documentApi';
import { AppError } from '../../src/domain/errors';
import { reportUnpositionedBlocks } from '../../src/domain/blockReports';
import { A4_PAGE_SIZE } from '../../src/domain/geometry';
import { getLanguageDirection } from '../../src/domain/languages';
import { FLOW_PAGE_CHARACTER_COUNT } from '../../src/domain/limits';
import type { RichText } from '../../src/domain/richText';
import type { OpenedDocument } from '../document/openedDocument';
import type { EngineRuntime } from '../runtime';
import { readEmbeddedImage } from './embeddedImage';

export interface FlowImage {
  /** The image precedes the document's block at this index. */
  blockIndex: number;
  bytes: Uint8Array;
  /** In points; null if the file leaves it to the image. */
  displayWidth: number | null;
}

export interface FlowTranslation extends Omit<SourceTranslation, 'pages'> {
  /** Holds only the blocks that have a translation. */
  pairsByAnchor: Map<string, TextPair & { translation: RichText }>;
}

export interface FlowContent {
  format: 'txt' | 'rtf' | 'html';
  /** Anchors are unique within the document. */
  blocks: Block[];
  /** Indexes of the blocks that follow an explicit page break. */
  pageBreakIndexes: Set<number>;
  images: FlowImage[];
  writeTranslation(translation: FlowTranslation): Uint8Array;
}

export const POINTS_PER_PIXEL = 0.75;

export function createFlowBlock(
  anchor: string,
  richText: RichText,
  fields: Pick<Block, 'kind'> & Partial<Block>,
): Block {
  return {
    ...richText,
    anchor,
    bbox: null,
    geometry: null,
    tableRef: null,
    direction: classifyDirection(richText.text),
    style: {},
    ocrSource: 'native',
    confidence: null,
    isTranslatable: true,
    continuesPrevious: false,
    ...fields,
  };
}

/** Returns true if most of the translated text ran against the target language's direction. */
export function changesDirection({ pairsByAnchor, targetLanguage }: FlowTranslation): boolean {
  const sourceTexts = [...pairsByAnchor.values()].map(({ source }) => source.text);
  const sourceDirection = getDominantDirection(sourceTexts);
  return sourceDirection !== null && sourceDirection !== getLanguageDirection(targetLanguage);
}

function isSameTableRow({ tableRef: first }: Block, { tableRef: second }: Block): boolean {
  return first !== null && first.table === second?.table && first.row === second.row;
}

/** Returns the index of the first block of each page. */
function findPageStarts({ blocks, pageBreakIndexes }: FlowContent): number[] {
  const pageStarts = [0];
  let characterCount = blocks[0].text.length;
  for (let index = 1; index < blocks.length; index++) {
    const block = blocks[index];
    const isPageFull = characterCount + block.text.length > FLOW_PAGE_CHARACTER_COUNT;
    const canBreak = !isSameTableRow(blocks[index - 1], block);
    if (pageBreakIndexes.has(index) || (isPageFull && canBreak)) {
      pageStarts.push(index);
      characterCount = 0;
    }
    characterCount += block.text.length;
  }
  return pageStarts;
}

function collectTranslations({ pages }: SourceTranslation): FlowTranslation['pairsByAnchor'] {
  const pairsByAnchor: FlowTranslation['pairsByAnchor'] = new Map();
  for (const { source, translation } of pages.flatMap((page) => page.pairs)) {
    if (translation && hasLetters(source.text)) {
      pairsByAnchor.set(source.anchor, { source, translation });
    }
  }
  return pairsByAnchor;
}

export function createFlowDocument(
  runtime: EngineRuntime,
  bytes: Uint8Array,
  content: FlowContent,
): OpenedDocument {
  const { format, blocks, images } = content;
  if (blocks.length === 0) throw new AppError('empty_file', `The ${format} file holds no text`);
  const pageStarts = findPageStarts(content);

  async function readFigures(start: number, end: number): Promise<Figure[]> {
    const figures: Figure[] = [];
    for (const [imageIndex, { blockIndex, bytes, displayWidth }] of images.entries()) {
      if (blockIndex < start || blockIndex >= end) continue;
      const image = await readEmbeddedImage(runtime, bytes);
      if (!image) continue;
      const width = displayWidth ?? image.width * POINTS_PER_PIXEL;
      const height = (width * image.height) / image.width;
      figures.push({ anchor: String(imageIndex), blockIndex: blockIndex - start, width, height });
    }
    return figures;
  }

  return {
    bytes,
    info: {
      format,
      fileExtension: format,
      pages: pageStarts.map(() => ({ ...A4_PAGE_SIZE, label: null })),
    },
    async readPages(pageIndexes, context) {
      const pages: ReadPage[] = [];
      for (const pageIndex of pageIndexes) {
        const [start, end = Infinity] = pageStarts.slice(pageIndex, pageIndex + 2);
        const figures = await readFigures(start, end);
        const pageBlocks = blocks.slice(start, end);
        pages.push({ pageIndex, needsOcr: false, layout: null, blocks: pageBlocks, figures });
        await context.reportProgress(pages.length / pageIndexes.length);
      }
      return pages;
    },
    readFigure: (anchor) => readEmbeddedImage(runtime, images[Number(anchor)].bytes),
    async writeTranslation(translation) {
      const pairsByAnchor = collectTranslations(translation);
      return {
        bytes: content.writeTranslation({ ...translation, pairsByAnchor }),
        report: reportUnpositionedBlocks(translation.pages, translation.content),
      };
    },
  };
}
