import type { PageImage, ProbeOptions, RecognizedPage } from '../../src/domain/engine/ocrApi';
import { analyzeLayout } from '../layout/analyzeLayout';
import type { CallContext, EngineRuntime } from '../runtime';
import { loadNumberReader } from './numbers/numberReader';
import { withPageSource, type PageSource } from './pageSource';
import { probePage } from './probing/probePage';
import { isText } from './reading/isText';
import { getMeanConfidence, type ReadLine } from './reading/lineWord';
import { readLine } from './reading/readLine';
import { readSecondScript } from './readSecondScript';
import type { SegmentedPage } from './segmentation/segmentPage';
import { loadLineReader } from './tesseract/tesseract';
import { toLayoutInput } from './toLayoutInput';

/** Printed pages score 80 or more; Nastaliq and handwriting about 55. */
const MIN_READABLE_CONFIDENCE = 68;

/** Fewer unreadable lines than this are a logo or a signature on a page without text. */
const MIN_WRITING_LINE_COUNT = 3;

const MAX_POOR_LINE_CONFIDENCE = 55;

const PROBE_PROGRESS = 0.2;

const EMPTY_PAGE: RecognizedPage = {
  blocks: [],
  layout: null,
  figures: [],
  language: null,
  rotation: 0,
  confidence: null,
  isUnreadable: false,
};

async function rereadPoorLines(
  runtime: EngineRuntime,
  page: SegmentedPage,
  readLines: ReadLine[],
  callContext: CallContext,
): Promise<ReadLine[]> {
  const getConfidence = ({ words }: ReadLine): number => getMeanConfidence(words);
  const poorLines = readLines.filter((line) => getConfidence(line) < MAX_POOR_LINE_CONFIDENCE);
  // Where nothing reads well, the probe has already tried every script.
  if (poorLines.length === readLines.length) return readLines;
  const rereadLines = await readSecondScript(
    runtime,
    page,
    poorLines.map(({ line }) => line),
    callContext,
  );
  return readLines.map((first) => rereadLines.find(({ line }) => line === first.line) ?? first);
}

async function recognizeSource(
  runtime: EngineRuntime,
  source: PageSource,
  parameters: PageImage & ProbeOptions,
  callContext: CallContext,
): Promise<RecognizedPage> {
  const lineReader = await loadLineReader(runtime);
  const { segmenter } = source;
  const probe =
    parameters.language && typeof parameters.rotation === 'number'
      ? { language: parameters.language, rotation: parameters.rotation }
      : await probePage({ segmenter, lineReader, usesPhoneModels: false }, parameters);
  if (!probe) return EMPTY_PAGE;

  const { language, rotation } = probe;
  const page = segmenter.segmentPage(rotation);
  const { image, lines, textHeight } = page;
  const context = { image, language, lineReader, numberReader: await loadNumberReader(runtime) };
  const firstReadings: ReadLine[] = [];
  for (const [index, line] of lines.entries()) {
    await callContext.reportProgress(
      PROBE_PROGRESS + ((1 - PROBE_PROGRESS) * index) / lines.length,
    );
    firstReadings.push(await readLine(context, line));
  }

  const readLines = await rereadPoorLines(runtime, page, firstReadings, callContext);
  const textLines = readLines.filter((line) => isText(line, textHeight));
  const drawings = readLines
    .filter((line) => !textLines.includes(line))
    .map(({ line }) => line.bbox);
  const graphics = [...page.graphics, ...drawings];
  const readPage = {
    ...page,
    lines: textLines,
    graphics,
    colors: source.colors,
    rotation,
    hasConfidence: true,
  };
  const content = analyzeLayout(toLayoutInput(readPage, parameters));
  // Handwriting reads so badly that most of its lines count as drawings, so they are rated too.
  const confidence = Math.round(getMeanConfidence(readLines.flatMap(({ words }) => words)));
  const hasWriting = textLines.length > 0 || readLines.length >= MIN_WRITING_LINE_COUNT;
  if (!hasWriting) return { ...EMPTY_PAGE, ...content, rotation };
  const isUnreadable = confidence < MIN_READABLE_CONFIDENCE;
  return { ...content, language, rotation, confidence, isUnreadable };
}

export function recognizePage(
  runtime: EngineRuntime,
  parameters: PageImage & ProbeOptions,
  callContext: CallContext,
): Promise<RecognizedPage> {
  return withPageSource(runtime, parameters.imageBytes, (source) =>
    recognizeSource(runtime, source, parameters, callContext),
  );
}
