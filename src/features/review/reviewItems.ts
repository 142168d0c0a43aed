import { createFlowItems, getItemPairs, type FlowCell } from '../../domain/flowItems';
import type { GlossaryCheck } from '../../domain/glossaryCheck';
import { groupContinuedBlocks } from '../../domain/segments/continuations';
import { createSegments, type SourceBlock } from '../../domain/segments/segments';
import type { GlossaryEntry } from '../../domain/translations';
import type { ReviewPair } from '../../storage/reviewRepository';

export interface ReviewBlock extends ReviewPair {
  /** False for a block that needs no translation, such as an amount. */
  isUntranslated: boolean;
  ignoredTerms: GlossaryEntry[];
}

export interface TableRow {
  cells: FlowCell<ReviewBlock>[];
  isFirstRow: boolean;
}

type ItemContent = { type: 'page' } | { type: 'pair' } | { type: 'table'; rows: TableRow[] };

/** `block` is the first block of a page or a table, or the block of a pair. */
export type ReviewItem = ItemContent & { key: string; block: ReviewBlock };

/** A longer table is split into several list items, so that the list can recycle them. */
const MAX_TABLE_ITEM_ROW_COUNT = 10;

export function needsTranslation(block: SourceBlock): boolean {
  return createSegments([block]).length > 0;
}

export function isEditable({ source, isUntranslated }: ReviewBlock): boolean {
  return source.isTranslatable && !isUntranslated;
}

export function hasIssues({ translation, ignoredTerms }: ReviewBlock): boolean {
  return Boolean(translation?.warnings.length) || ignoredTerms.length > 0;
}

/** Maps a block's id to the translation of its whole paragraph, where a term may have moved. */
function joinParagraphTranslations(pairs: ReviewPair[]): Map<string, string> {
  const paragraphs = groupContinuedBlocks(
    pairs.map(({ source, translation }) => ({
      ...source,
      translatedText: translation?.text ?? '',
    })),
  );
  return new Map(
    paragraphs.flatMap((blocks) => {
      const text = blocks.map(({ translatedText }) => translatedText).join(' ');
      return blocks.map(({ id }) => [id, text]);
    }),
  );
}

export function createReviewBlocks(
  pairs: ReviewPair[],
  checkGlossary: GlossaryCheck,
): ReviewBlock[] {
  const paragraphTranslations = joinParagraphTranslations(pairs);
  return pairs.map((pair) => {
    const { source, translation } = pair;
    const translatedText = paragraphTranslations.get(source.id) ?? '';
    return {
      ...pair,
      isUntranslated: !translation && needsTranslation(source),
      ignoredTerms: translation ? checkGlossary(source.text, translatedText) : [],
    };
  });
}

function createPairItem(block: ReviewBlock): ReviewItem {
  return { type: 'pair', key: block.source.id, block };
}

/** A cell that is being edited or has issues also appears as a pair, below its row. */
function createPageItems(blocks: ReviewBlock[], activeBlockId: string | null): ReviewItem[] {
  const items: ReviewItem[] = [];
  for (const flowItem of createFlowItems(blocks, [])) {
    const itemBlocks = getItemPairs(flowItem);
    if (flowItem.type !== 'row') {
      items.push(...itemBlocks.map(createPairItem));
      continue;
    }
    const previousItem = items.at(-1);
    const continuesTable =
      previousItem?.type === 'table' &&
      !flowItem.isFirstRow &&
      itemBlocks[0].source.tableRef!.row % MAX_TABLE_ITEM_ROW_COUNT !== 0;
    // The key is that of the last row, which stays when earlier rows are loaded.
    const key = `table:${itemBlocks[itemBlocks.length - 1].source.id}`;
    const isFirstRow = flowItem.isFirstRow && itemBlocks[0].source.tableRef!.row === 0;
    const row = { cells: flowItem.cells, isFirstRow };
    if (continuesTable)
      items[items.length - 1] = { ...previousItem, key, rows: [...previousItem.rows, row] };
    else items.push({ type: 'table', key, block: itemBlocks[0], rows: [row] });
    const expandedBlocks = itemBlocks.filter(
      (block) => block.source.id === activeBlockId || hasIssues(block),
    );
    items.push(...expandedBlocks.map(createPairItem));
  }
  return items;
}

export function createReviewItems(
  blocks: ReviewBlock[],
  activeBlockId: string | null,
): ReviewItem[] {
  const pageIndexes = [...new Set(blocks.map(({ pageIndex }) => pageIndex))];
  return pageIndexes.flatMap((pageIndex): ReviewItem[] => {
    const pageBlocks = blocks.filter((block) => block.pageIndex === pageIndex);
    const items = createPageItems(pageBlocks, activeBlockId);
    const [block] = pageBlocks;
    const startsPage = block.blockIndex === 0;
    return startsPage ? [{ type: 'page', key: `page:${pageIndex}`, block }, ...items] : items;
  });
}

/** Returns the index of the block's pair, or else of its table, or -1. */
export function findItemIndex(items: ReviewItem[], blockId: string): number {
  const pairIndex = items.findIndex(({ key }) => key === blockId);
  if (pairIndex >= 0) return pairIndex;
  const hasBlock = ({ cells }: TableRow): boolean =>
    cells.some(({ pairs }) => pairs.some(({ source }) => source.id === blockId));
  return items.findIndex((item) => item.type === 'table' && item.rows.some(hasBlock));
}
