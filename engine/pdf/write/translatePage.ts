import type { PDFPage } from 'pdf-lib';

import type { Block, BlockPair, TranslatedPage } from '../../../src/domain/blocks';
import { hasLetters } from '../../../src/domain/direction';
import type { BlockReport } from '../../../src/domain/exports';
import type { Box } from '../../../src/domain/geometry';
import { getLanguageDirection, type LanguageCode } from '../../../src/domain/languages';
import { sortBy } from '../../layout/collections';
import { isQuarterTurn } from '../../layout/frames';
import { transformBox } from '../read/matrix';
import { listAnnotations, updateAnnotations } from './annotations';
import { drawLines, getRunBounds, type DrawnBlock } from './drawBlock';
import { locateWords } from './drawnWords';
import { fitBlocks, type FittedBlock } from './fitting/fitBlocks';
import { describeSurroundings } from './fitting/surroundings';
import { createTextFlow, type TextFlow } from './fitting/textFlow';
import { findWidthLimits } from './fitting/widthLimits';
import { drawInvisibleText } from './invisibleLayer';
import { splitOverflow, type Overflow } from './overflow';
import { getBlockBox, type PageBackground } from './pageBackground';
import { chooseReflection, PageMirror } from './pageMirror';
import { getBlockOpacities, isScanned, readPageSource, type PageSource } from './pageSource';
import { positionLines } from './positionLines';
import { findIllegibleBlocks, isPageIllegible } from './scan/legibility';
import { createScanBackground } from './scan/scanBackground';
import { makeSearchable } from './searchablePage';
import { createTextFrame } from './textFrame';
import { IDENTITY } from './transforms';
import { createVectorBackground } from './vectorBackground';
import type { WriterSession } from './writerSession';

interface PageTranslation {
  report: BlockReport[];
  /** Where each block stands on the written page, by anchor. */
  blockBoxes: Record<string, Box>;
  drawnBlocks: Map<Block, DrawnBlock>;
}

/** `overflows` is shared by the pages of a document; each page appends its own. */
export interface TranslationTarget {
  language: LanguageCode;
  overflows: Overflow[];
}

interface PageJob {
  session: WriterSession;
  source: PageSource;
  target: TranslationTarget;
  hasScan: boolean;
  background: PageBackground;
  mirror: PageMirror;
  opacities: Map<Block, number>;
}

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{C}]/u;

function isReplaceable({ source, translation }: BlockPair): boolean {
  const hasPosition = (source.geometry?.lines.length ?? 0) > 0;
  return (
    source.isTranslatable && hasPosition && VISIBLE_CHARACTER_PATTERN.test(translation?.text ?? '')
  );
}

function reportBlock(pageIndex: number, block: Block, fitted?: FittedBlock): BlockReport {
  const { anchor, isTranslatable, text } = block;
  if (!fitted) {
    const outcome = isTranslatable && hasLetters(text) ? 'untranslated' : 'kept';
    return { pageIndex, anchor, outcome };
  }
  const { hasOverflow } = fitted;
  const scale = fitted.scale * fitted.widthScale;
  if (!hasOverflow && scale === 1) return { pageIndex, anchor, outcome: 'fitted' };
  return { pageIndex, anchor, outcome: hasOverflow ? 'overflowed' : 'scaled', scale };
}

/** Tilted text is a watermark or a stamp, which must not cover the other translations. */
function sortIntoDrawingOrder(blocks: Block[]): Block[] {
  return sortBy(blocks, ({ geometry }) => (isQuarterTurn(geometry?.angle ?? 0) ? 1 : 0));
}

async function fitTranslations(
  { session, source, background, target }: PageJob,
  pairs: BlockPair[],
): Promise<Map<Block, FittedBlock>> {
  const flows: TextFlow[] = [];
  for (const { source: block, translation } of pairs) {
    const frame = createTextFrame(block, source.direction)!;
    const color = block.style.color ?? background.inkColors.get(block);
    flows.push(
      await createTextFlow(session.typesetter, frame, translation!, {
        language: target.language,
        color,
        pageDirection: source.direction,
        widthLimits: findWidthLimits(frame, source),
      }),
    );
  }
  const surroundings = describeSurroundings(source, background, listAnnotations(source.page));
  const fittedBlocks = fitBlocks(flows, surroundings);
  return new Map(fittedBlocks.map((fitted) => [fitted.slot.flow.frame.block, fitted]));
}

async function drawTranslation(
  job: PageJob,
  fitted: FittedBlock,
  text: string,
): Promise<DrawnBlock> {
  const { session, mirror, opacities } = job;
  const { page } = job.source;
  const { language, overflows } = job.target;
  const { frameToDisplay, block } = fitted.slot.flow.frame;
  const number = overflows.length + 1;
  const split = fitted.hasOverflow ? await splitOverflow(session, fitted, number, language) : null;
  const lines = positionLines(split?.block ?? fitted, mirror, page.box);
  const allLines = [...lines.marker, ...lines.text, ...lines.leader];
  const runs = drawLines(
    session.painter,
    page,
    frameToDisplay,
    allLines,
    opacities.get(block) ?? 1,
  );
  if (split) overflows.push({ number, page, box: getRunBounds(runs), remainder: split.remainder });
  return { text, runs, getLines: () => locateWords(text, lines.text, frameToDisplay) };
}

/** Makes the block searchable if it is only ink, and returns its box on the written page. */
async function writeKeptBlock(
  { session, source, mirror, hasScan }: PageJob,
  block: Block,
): Promise<Box> {
  const transform = mirror.getRigidTransform(source.keptBoxes.get(block)!);
  if (hasScan) await drawInvisibleText(session, source, block, transform);
  return transformBox(transform, getBlockBox(block));
}

async function createPageJob(
  session: WriterSession,
  source: PageSource,
  target: TranslationTarget,
): Promise<PageJob> {
  const hasScan = isScanned(source);
  const createBackground = hasScan ? createScanBackground : createVectorBackground;
  const background = await createBackground(session, source);
  const targetDirection = getLanguageDirection(target.language);
  // Mirroring an illegible page would flip the writing that OCR did not find.
  const reflection = isPageIllegible(source.blocks)
    ? IDENTITY
    : chooseReflection(source.blocks, targetDirection, source.page.box);
  const mirror = new PageMirror(
    reflection,
    reflection === IDENTITY ? [] : background.findRigidBoxes(),
  );
  const opacities = getBlockOpacities(source);
  return { session, source, target, hasScan, background, mirror, opacities };
}

async function replaceText(job: PageJob, pairs: BlockPair[]): Promise<PageTranslation> {
  const { page, pageIndex, blocks } = job.source;
  const fittedBlocks = await fitTranslations(job, pairs);
  await job.background.write(job.mirror);
  const texts = new Map(pairs.map(({ source, translation }) => [source, translation!.text]));
  const drawnBlocks = new Map<Block, DrawnBlock>();
  const blockBoxes: Record<string, Box> = {};
  for (const block of sortIntoDrawingOrder(blocks)) {
    const fitted = fittedBlocks.get(block);
    const drawn = fitted && (await drawTranslation(job, fitted, texts.get(block)!));
    if (drawn) drawnBlocks.set(block, drawn);
    blockBoxes[block.anchor] = drawn ? getRunBounds(drawn.runs) : await writeKeptBlock(job, block);
  }
  updateAnnotations(page, drawnBlocks, job.mirror);
  const report = blocks.map((block) => reportBlock(pageIndex, block, fittedBlocks.get(block)));
  return { report, blockBoxes, drawnBlocks };
}

/** Replaces the text of `pdfPage` with its translation. */
export async function translatePage(
  session: WriterSession,
  pdfPage: PDFPage,
  translatedPage: TranslatedPage,
  target: TranslationTarget,
): Promise<PageTranslation> {
  const blocks = translatedPage.pairs.map((pair) => pair.source);
  const illegibleBlocks = findIllegibleBlocks(blocks);
  const replacedPairs = translatedPage.pairs.filter(
    (pair) => isReplaceable(pair) && !illegibleBlocks.has(pair.source),
  );
  if (replacedPairs.length > 0) {
    const source = readPageSource(pdfPage, translatedPage, replacedPairs);
    return replaceText(await createPageJob(session, source, target), replacedPairs);
  }
  await makeSearchable(session, pdfPage, translatedPage);
  return {
    report: blocks.map((block) => reportBlock(translatedPage.pageIndex, block)),
    blockBoxes: Object.fromEntries(blocks.map((block) => [block.anchor, getBlockBox(block)])),
    drawnBlocks: new Map(),
  };
}
