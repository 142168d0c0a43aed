import type { Block, TableLayout } from '../../../src/domain/blocks';
import { getDominantDirection } from '../../../src/domain/direction';
import type { ExportContent } from '../../../src/domain/exports';
import { buildParallelTable, buildTables } from './buildTables';
import type { OutlineElement, OutlineImage, OutlineParagraph, OutlineTable } from './outline';
import {
  createSourceParagraph,
  createStackedParagraphs,
  createTargetParagraph,
  type PageBlock,
  type TextContext,
} from './paragraphVersions';

export interface ElementContext extends TextContext {
  content: ExportContent;
  maxColumnCount: number;
  tableLayouts: TableLayout[];
}

interface BlockGroup {
  type: 'text' | 'table';
  blocks: PageBlock[];
}

type ElementGroup = BlockGroup | { type: 'image'; image: OutlineImage };

/** Returns the paragraphs of `block` for a container that cannot hold two columns. */
export function createParagraphs(block: PageBlock, context: ElementContext): OutlineParagraph[] {
  if (context.content === 'original') return [createSourceParagraph(block, context)];
  if (context.content === 'translated') return [createTargetParagraph(block, context)];
  return createStackedParagraphs(block, context);
}

function continuesTable(previous: PageBlock, block: PageBlock): boolean {
  const [first, second] = [previous.source.tableRef!, block.source.tableRef!];
  // Tables are numbered for each page, so an equal number on the next page may be a new table.
  return (
    first.table === second.table &&
    (previous.pageIndex === block.pageIndex || second.row > first.row)
  );
}

/** Groups neighboring blocks. An image inside a table follows that table. */
function groupItems(items: (PageBlock | OutlineImage)[]): ElementGroup[] {
  const groups: ElementGroup[] = [];
  let openGroup = null as BlockGroup | null;
  for (const item of items) {
    if ('image' in item) {
      groups.push({ type: 'image', image: item });
      if (openGroup?.type === 'text') openGroup = null;
      continue;
    }
    const type = item.source.tableRef ? 'table' : 'text';
    if (
      openGroup?.type !== type ||
      (type === 'table' && !continuesTable(openGroup.blocks.at(-1)!, item))
    ) {
      openGroup = { type, blocks: [] };
      groups.push(openGroup);
    }
    openGroup.blocks.push(item);
  }
  return groups;
}

function createTables(blocks: PageBlock[], context: ElementContext): OutlineTable[] {
  const isTranslated = blocks.some(({ translation }) => translation);
  if (context.content === 'sideBySide') {
    const contents: ExportContent[] = isTranslated ? ['original', 'translated'] : ['original'];
    return contents.flatMap((content) => createTables(blocks, { ...context, content }));
  }
  const sourceDirection =
    getDominantDirection(blocks.map(({ source }) => source.text)) ?? context.sourceDirection;
  const direction =
    context.content === 'translated' && isTranslated ? context.targetDirection : sourceDirection;
  const cellContext = { ...context, sourceDirection, targetDirection: direction };
  const contents = blocks.map((block) => ({
    tableRef: block.source.tableRef!,
    paragraphs: createParagraphs(block, cellContext),
  }));
  const layout = context.tableLayouts.find(({ table }) => table === contents[0].tableRef.table);
  return buildTables(contents, {
    direction,
    sourceDirection,
    layout,
    maxColumnCount: context.maxColumnCount,
  });
}

function isSameHeadingLevel(first: Block, second: Block | undefined): boolean {
  return (
    first.kind === 'heading' &&
    second?.kind === 'heading' &&
    first.style.headingLevel === second.style.headingLevel
  );
}

/** Three headings in a row, of one level and with nothing below them, are the bold lines of a form. */
function demoteHeadingRuns(blocks: PageBlock[]): PageBlock[] {
  const startsRun = (index: number): boolean =>
    index >= 0 &&
    [1, 2].every((offset) =>
      isSameHeadingLevel(blocks[index].source, blocks[index + offset]?.source),
    );
  return blocks.map((block, index) => {
    if (!block.source.bbox || ![0, 1, 2].some((offset) => startsRun(index - offset))) return block;
    return { ...block, source: { ...block.source, kind: 'paragraph' } };
  });
}

function createText(blocks: PageBlock[], context: ElementContext): OutlineElement[] {
  if (context.content !== 'sideBySide')
    return blocks.flatMap((block) => createParagraphs(block, context));
  const rows = blocks.map((block) => [
    createSourceParagraph(block, context),
    createTargetParagraph(block, context),
  ]);
  return [buildParallelTable(rows, context.sourceDirection)];
}

/** Turns the body blocks and images of one section, in reading order, into its elements. */
export function buildElements(
  items: (PageBlock | OutlineImage)[],
  context: ElementContext,
): OutlineElement[] {
  return groupItems(items).flatMap((group) => {
    if (group.type === 'image') return [group.image];
    return group.type === 'table'
      ? createTables(group.blocks, context)
      : createText(demoteHeadingRuns(group.blocks), context);
  });
}
