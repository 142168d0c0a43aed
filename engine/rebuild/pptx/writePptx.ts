import type { ExportContent, WrittenFile } from '../../../src/domain/exports';
import type { CallContext, EngineRuntime } from '../../runtime';
import { loadTypesetter } from '../../typesetting/typesetter';
import { buildOutline, type OutlineSource } from '../outline/buildOutline';
import type { Outline } from '../outline/outline';
import { MAX_PAGE_COLUMN_COUNT } from '../pageStyle';
import { scaleProgress } from '../progress';
import { layOutFlowingSlides } from './flowingSlides';
import { combineDecks, layOutPositionedSlides } from './positionedSlides';
import { writeDeck } from './writeDeck';

/** The most columns that a PowerPoint table can have. */
const MAX_TABLE_COLUMN_COUNT = 75;

/** The report lists only the blocks that did not fit at their own size. */
export async function writePptx(
  source: OutlineSource,
  runtime: EngineRuntime,
  context: CallContext,
): Promise<WrittenFile> {
  const typesetter = await loadTypesetter(runtime);
  const { content, pages } = source;
  const hasLayout =
    pages.some(({ layout }) => layout) &&
    pages.every(({ pairs }) => pairs.every((pair) => pair.source.bbox));
  if (!hasLayout) {
    const outline = buildOutline(source, { maxColumnCount: MAX_PAGE_COLUMN_COUNT });
    return {
      bytes: await writeDeck(await layOutFlowingSlides(typesetter, outline, context), outline),
      report: [],
    };
  }

  const buildPositionedOutline = (version: ExportContent): Outline =>
    buildOutline(
      { ...source, content: version },
      { maxColumnCount: MAX_TABLE_COLUMN_COUNT, keepsPositions: true },
    );
  const outline = buildPositionedOutline(content === 'translated' ? content : 'original');
  const isBilingual = content === 'sideBySide' || content === 'interleaved';
  const firstContext = scaleProgress(context, 0, isBilingual ? 0.5 : 1);
  let deck = await layOutPositionedSlides(typesetter, outline, firstContext);
  if (isBilingual) {
    const translatedDeck = await layOutPositionedSlides(
      typesetter,
      buildPositionedOutline('translated'),
      scaleProgress(context, 0.5, 1),
    );
    deck = combineDecks(deck, translatedDeck, content);
  }
  return {
    bytes: await writeDeck(deck, outline),
    report: content === 'original' ? [] : deck.fitReports,
  };
}
