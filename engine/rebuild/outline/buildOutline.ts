import type { BlockKind, TranslatedPage } from '../../../src/domain/blocks';
import { getDominantDirection } from '../../../src/domain/direction';
import type { RebuildRequest } from '../../../src/domain/engine/rebuildApi';
import { intersectsBox, mergeBoxes, type Box } from '../../../src/domain/geometry';
import { detectLanguage } from '../../../src/domain/languageDetection';
import { getLanguageDirection } from '../../../src/domain/languages';
import { groupBy } from '../../layout/collections';
import { createFlowBlock } from '../../text/flowDocument';
import { arrangeColumns } from './arrangeColumns';
import { buildElements, createParagraphs, type ElementContext } from './buildElements';
import { cleanText } from './createParagraph';
import { joinContinuations } from './joinContinuations';
import type { Outline, OutlineImage, OutlineParagraph, OutlineSection } from './outline';
import type { PageBlock } from './paragraphVersions';
import type { PageImage } from './readImages';

export interface OutlineSource extends RebuildRequest {
  imagesByPageIndex: Map<number, PageImage[]>;
}

interface OutlineOptions {
  maxColumnCount: number;
  /** True for a format that keeps each block at its source position. */
  keepsPositions?: boolean;
  /** True for a format that can show blocks side by side. */
  keepsColumns?: boolean;
  /** True for a format that shows the name of a sheet by itself. Others get it as a heading. */
  hasSheetNames?: boolean;
}

function hasPositions(pages: TranslatedPage[]): boolean {
  return pages.some(({ pairs, layout }) => layout || pairs.some(({ source }) => source.bbox));
}

function listItems(page: TranslatedPage, images: PageImage[]): (PageBlock | OutlineImage)[] {
  const imagesByBlockIndex = groupBy(images, ({ blockIndex }) =>
    Math.min(blockIndex, page.pairs.length),
  );
  const items = page.pairs.flatMap((pair, index) => [
    ...(imagesByBlockIndex.get(index) ?? []),
    { ...pair, pageIndex: page.pageIndex },
  ]);
  return [...items, ...(imagesByBlockIndex.get(page.pairs.length) ?? [])];
}

function isMirrored({ content, sourceDirection, targetDirection }: ElementContext): boolean {
  return content === 'translated' && targetDirection !== sourceDirection;
}

/** The columns of an article are one text, which is easier to edit in one piece. */
function containsContinuousText(columns: Box[], blocks: PageBlock[]): boolean {
  const area = mergeBoxes(columns);
  return blocks.some(
    ({ source }) => source.continuesPrevious && source.bbox && intersectsBox(area, source.bbox),
  );
}

function createLabelHeading(
  label: string,
  pageIndex: number,
  context: ElementContext,
): OutlineParagraph {
  const source = createFlowBlock(
    'label',
    { text: label, codes: [] },
    { kind: 'heading', style: { headingLevel: 2 } },
  );
  return createParagraphs({ source, translation: null, pageIndex }, context)[0];
}

function buildSection(
  pages: TranslatedPage[],
  source: OutlineSource,
  context: ElementContext,
  options: OutlineOptions,
): OutlineSection {
  const [{ width, height, label, layout }] = pages;
  const items = pages.flatMap((page) =>
    listItems(page, source.imagesByPageIndex.get(page.pageIndex) ?? []),
  );
  const blocks = items.filter((item) => 'source' in item);

  /** A Word file has the same header once for each section, and for odd and even pages. */
  function createMarginParagraphs(kind: BlockKind): OutlineParagraph[] {
    const blocksByText = groupBy(
      blocks.filter((block) => block.source.kind === kind),
      (block) => block.source.text,
    );
    return [...blocksByText.values()].flatMap(([block]) => createParagraphs(block, context));
  }

  const bodyItems = items.filter(
    (item) => 'image' in item || !['header', 'footer'].includes(item.source.kind),
  );
  let elements = buildElements(options.keepsPositions ? bodyItems : joinContinuations(bodyItems), {
    ...context,
    tableLayouts: layout?.tables ?? [],
  });
  if (options.keepsColumns && context.content !== 'sideBySide') {
    const direction = isMirrored(context) ? 'rtl' : 'ltr';
    for (const columns of layout?.columnGroups ?? []) {
      if (!containsContinuousText(columns, blocks))
        elements = arrangeColumns(elements, columns, direction);
    }
  }
  if (label && !options.hasSheetNames)
    elements.unshift(createLabelHeading(label, pages[0].pageIndex, context));
  return {
    width,
    height,
    label: label && cleanText(label),
    headers: createMarginParagraphs('header'),
    footers: createMarginParagraphs('footer'),
    elements,
  };
}

/** Pages without positions or labels only split a long text, so they form one section. */
function groupPages(pages: TranslatedPage[]): TranslatedPage[][] {
  if (hasPositions(pages)) return pages.map((page) => [page]);
  return [...groupBy(pages, (page) => page.label).values()];
}

export function buildOutline(source: OutlineSource, options: OutlineOptions): Outline {
  const { pages, content, targetLanguage } = source;
  const sourceTexts = pages.flatMap(({ pairs }) => pairs.map((pair) => pair.source.text));
  const sourceLanguage = source.sourceLanguage ?? detectLanguage(sourceTexts.join('\n'));
  const sourceDirection = getDominantDirection(sourceTexts) ?? 'ltr';
  const targetDirection = targetLanguage ? getLanguageDirection(targetLanguage) : sourceDirection;
  const context = {
    content,
    sourceLanguage,
    targetLanguage,
    sourceDirection,
    targetDirection,
    maxColumnCount: options.maxColumnCount,
    tableLayouts: [],
  };
  const isTranslated = content === 'translated';
  return {
    title: cleanText(source.title),
    direction: isTranslated ? targetDirection : sourceDirection,
    language: isTranslated ? targetLanguage : sourceLanguage,
    sourceLanguage,
    isMirrored: isMirrored(context),
    paperScale: source.paperScale ?? 1,
    sections: groupPages(pages).map((sectionPages) =>
      buildSection(sectionPages, source, context, options),
    ),
  };
}
