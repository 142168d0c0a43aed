import type { TableRef } from '../../domain/blocks';
import { estimateColumnWidths } from '../../domain/columnWidths';
import { createFlowItems, getItemPairs, type FlowCell } from '../../domain/flowItems';
import type { GlossaryCheck } from '../../domain/glossaryCheck';
import { groupContinuedBlocks } from '../../domain/segments/continuations';
import { createSegments, type SourceBlock } from '../../domain/segments/segments';
import type { GlossaryEntry } from '../../domain/translations';
import type { DocumentMatch } from '../../storage/documentSearchRepository';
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

type ItemContent =
  { type: 'page' } | { type: 'pair' } | { type: 'table'; rows: TableRow[]; columnWidths: number[] };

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

function getTableRef({ cells }: TableRow): TableRef {
  return cells.flatMap(({ pairs }) => pairs)[0].source.tableRef!;
}

/** Measures whole tables, so that the list items of one table have the same columns. */
function measureTables(rows: TableRow[]): Map<number, number[]> {
  const tables = new Set(rows.map((row) => getTableRef(row).table));
  return new Map(
    [...tables].map((table) => [
      table,
      estimateColumnWidths(rows.filter((row) => getTableRef(row).table === table)),
    ]),
  );
}

/** A cell that is being edited or has issues also appears as a pair, below its row. */
function createPageItems(blocks: ReviewBlock[], activeBlockId: string | null): ReviewItem[] {
  const flowItems = createFlowItems(blocks, []);
  const widthsByTable = measureTables(flowItems.filter((item) => item.type === 'row'));
  const items: ReviewItem[] = [];

  function appendRow(row: TableRow, rowBlocks: ReviewBlock[]): void {
    const { table, row: rowIndex } = getTableRef(row);
    // The key is that of the last row, which stays when earlier rows are loaded.
    const key = `table:${rowBlocks[rowBlocks.length - 1].source.id}`;
    const previousItem = items.at(-1);
    if (
      previousItem?.type === 'table' &&
      !row.isFirstRow &&
      rowIndex % MAX_TABLE_ITEM_ROW_COUNT !== 0
    ) {
      previousItem.key = key;
      previousItem.rows.push(row);
      return;
    }
    const columnWidths = widthsByTable.get(table) ?? [];
    const rows = [{ ...row, isFirstRow: rowIndex === 0 }];
    items.push({ type: 'table', key, block: rowBlocks[0], rows, columnWidths });
  }

  for (const flowItem of flowItems) {
    const itemBlocks = getItemPairs(flowItem);
    if (flowItem.type === 'row') appendRow(flowItem, itemBlocks);
    const pairBlocks = itemBlocks.filter(
      (block) => flowItem.type !== 'row' || block.source.id === activeBlockId || hasIssues(block),
    );
    items.push(...pairBlocks.map(createPairItem));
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

function findRowIndex(rows: TableRow[], blockId: string): number {
  return rows.findIndex(({ cells }) =>
    cells.some(({ pairs }) => pairs.some(({ source }) => source.id === blockId)),
  );
}

/** Returns the index of the block's pair, or else of its table, or -1. */
export function findItemIndex(items: ReviewItem[], blockId: string): number {
  const pairIndex = items.findIndex(({ key }) => key === blockId);
  if (pairIndex >= 0) return pairIndex;
  return items.findIndex((item) => item.type === 'table' && findRowIndex(item.rows, blockId) >= 0);
}

/** Estimates where a match, or else the block's end, lies in `item`: 0 is its top, 1 its bottom. */
export function estimateHeightFraction(
  item: ReviewItem,
  blockId: string,
  match?: DocumentMatch,
): number {
  if (item.type === 'table') return (findRowIndex(item.rows, blockId) + 1) / item.rows.length;
  if (!match) return 1;
  const { source, translation } = item.block;
  return match.end / Math.max(source.text.length, translation?.text.length ?? 0);
}
