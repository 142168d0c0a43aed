import type { PDFPage } from 'pdf-lib';

import type { Block, BlockPair, TranslatedPage } from '../../../src/domain/blocks';
import { hasLetters } from '../../../src/domain/direction';
import type { BlockReport } from '../../../src/domain/exports';
import type { Box } from '../../../src/domain/geometry';
import {
  getLanguageDirection,
  type Direction,
  type LanguageCode,
} from '../../../src/domain/languages';

import { sortBy } from '../../layout/collections';
import { isQuarterTurn } from '../../layout/frames';
import { transformBox } from '../read/matrix';
import { listAnnotations, updateAnnotations } from './annotations';
import { drawLines, getRunBounds, type DrawnRun } from './drawBlock';
import { fitBlocks, type FittedBlock } from './fitting/fitBlocks';
import { describeSurroundings } from './fitting/surroundings';
import { createTextFlow, type TextFlow } from './fitting/textFlow';
import { drawInvisibleText } from './invisibleLayer';
import { splitOverflow, type Overflow } from './overflow';
import { getBlockBox, type PageBackground, type PageSource } from './pageBackground';
import { chooseReflection, PageMirror } from './pageMirror';
import { findTranslucentBlocks, isScanned, readPageSource } from './pageSource';
import { positionLines } from './positionLines';
import { createScanBackground } from './scan/scanBackground';
import { makeSearchable } from './searchablePage';
import { createTextFrame } from './textFrame';
import { createVectorBackground } from './vectorBackground';
import type { WriterSession } from './writerSession';

export interface PageTranslation {
  report: BlockReport[];
  /** Where each block stands on the written page, by anchor. */
  blockBoxes: Record<string, Box>;
}

/** `overflows` is shared by the pages of a document; each page appends its own. */
export interface TranslationTarget {
  language: LanguageCode;
  overflows: Overflow[];
}

const VISIBLE_CHARACTER_PATTERN = /[^\s\p{C}]/u;

function isReplaceable({ source, translation }: BlockPair): boolean {
  const hasPosition = (source.geometry?.lines.length ?? 0) > 0;
  return (
    source.isTranslatable && hasPosition && VISIBLE_CHARACTER_PATTERN.test(translation?.text ?? '')
  );
}

function reportBlock(
  pageIndex: number,
  block: Block,
  fitted: FittedBlock | undefined,
): BlockReport {
  const { anchor, isTranslatable, text } = block;
  if (!fitted)
    return {
      pageIndex,
      anchor,
      outcome: isTranslatable && hasLetters(text) ? 'untranslated' : 'kept',
    };
  const { hasOverflow, scale } = fitted;
  if (!hasOverflow && scale === 1) return { pageIndex, anchor, outcome: 'fitted' };
  return { pageIndex, anchor, outcome: hasOverflow ? 'overflowed' : 'scaled', scale };
}

async function createFlows(
  session: WriterSession,
  pageDirection: Direction,
  pairs: BlockPair[],
  background: PageBackground,
  language: LanguageCode,
): Promise<TextFlow[]> {
  const flows: TextFlow[] = [];
  for (const { source, translation } of pairs) {
    const color = source.style.color ?? background.inkColors.get(source);
    flows.push(
      await createTextFlow(
        session.typesetter,
        createTextFrame(source, pageDirection)!,
        translation!,
        {
          language,
          color,
        },
      ),
    );
  }
  return flows;
}

async function drawBlock(
  session: WriterSession,
  { page }: PageSource,
  fitted: FittedBlock,
  { mirror, opacity }: { mirror: PageMirror; opacity: number | undefined },
  { language, overflows }: TranslationTarget,
): Promise<DrawnRun[]> {
  const { frame } = fitted.slot.flow;
  const number = overflows.length + 1;
  const split = fitted.hasOverflow ? await splitOverflow(session, fitted, number, language) : null;
  const lines = positionLines(split?.block ?? fitted, mirror, page.box);
  const runs = drawLines(session.painter, page, frame.frameToDisplay, lines, opacity);
  if (split) overflows.push({ number, page, box: getRunBounds(runs), remainder: split.remainder });
  return runs;
}

/** Replaces the text of `pdfPage` with its translation. */
export async function translatePage(
  session: WriterSession,
  pdfPage: PDFPage,
  translatedPage: TranslatedPage,
  target: TranslationTarget,
): Promise<PageTranslation> {
  const { pageIndex, pairs } = translatedPage;
  const replacedPairs = pairs.filter(isReplaceable);
  if (replacedPairs.length === 0) {
    await makeSearchable(session, pdfPage, translatedPage);
    return {
      report: pairs.map(({ source }) => reportBlock(pageIndex, source, undefined)),
      blockBoxes: Object.fromEntries(
        pairs.map(({ source }) => [source.anchor, getBlockBox(source)]),
      ),
    };
  }
  const source = readPageSource(pdfPage, translatedPage, replacedPairs);
  const { page, blocks } = source;
  const hasScan = isScanned(source);
  const background = await (hasScan ? createScanBackground : createVectorBackground)(
    session,
    source,
  );
  const annotations = listAnnotations(page);
  const flows = await createFlows(
    session,
    source.direction,
    replacedPairs,
    background,
    target.language,
  );
  const fittedBlocks = new Map(
    fitBlocks(flows, describeSurroundings(source, background, annotations)).map((fitted) => [
      fitted.slot.flow.frame.block,
      fitted,
    ]),
  );
  const reflection = chooseReflection(blocks, getLanguageDirection(target.language), page.box);
  const mirror = new PageMirror(reflection, background.rigidBoxes);
  await background.write(mirror);

  const drawnRuns = new Map<Block, DrawnRun[]>();
  const blockBoxes: Record<string, Box> = {};
  const opacities = findTranslucentBlocks(source);
  // Tilted text is a watermark or a stamp, which must not cover the other translations.
  for (const block of sortBy(blocks, ({ geometry }) =>
    Number(isQuarterTurn(geometry?.angle ?? 0)),
  )) {
    const fitted = fittedBlocks.get(block);
    if (fitted) {
      const runs = await drawBlock(
        session,
        source,
        fitted,
        { mirror, opacity: opacities.get(block) },
        target,
      );
      drawnRuns.set(block, runs);
      blockBoxes[block.anchor] = getRunBounds(runs);
    } else {
      const transform = mirror.placeRigid(source.keptBoxes.get(block)!);
      if (hasScan) await drawInvisibleText(session, source, block, transform);
      blockBoxes[block.anchor] = transformBox(transform, getBlockBox(block));
    }
  }
  updateAnnotations(page, annotations, drawnRuns, mirror);
  return {
    report: blocks.map((block) => reportBlock(pageIndex, block, fittedBlocks.get(block))),
    blockBoxes,
  };
}
