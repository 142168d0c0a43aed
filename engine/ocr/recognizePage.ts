import type { PageImage, ProbeOptions, RecognizedPage } from '../../src/domain/engine/ocrApi';
import { analyzeLayout } from '../layout/analyzeLayout';
import type { CallContext, EngineRuntime } from '../runtime';
import { withPageSource, type PageSource } from './pageSource';
import { probePage } from './probing/probePage';
import { isText } from './reading/isText';
import { getMeanConfidence, type RecognizedLine } from './reading/lineWord';
import { createReadingContext } from './reading/readWords';
import { recognizeLines } from './reading/recognizeLines';
import { readSecondScript } from './readSecondScript';
import type { SegmentedPage } from './segmentation/segmentPage';
import { loadLineReader } from './tesseract/tesseract';
import { toLayoutInput } from './toLayoutInput';

/** Printed pages score 80 or more; Nastaliq and handwriting about 55. */
const MIN_READABLE_CONFIDENCE = 68;

/** Fewer unreadable lines than this are a logo or a signature on a page without text. */
const MIN_WRITING_LINE_COUNT = 3;

const MAX_REREAD_CONFIDENCE = 55;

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

async function rereadLowConfidenceLines(
  runtime: EngineRuntime,
  page: SegmentedPage,
  recognizedLines: RecognizedLine[],
  callContext: CallContext,
): Promise<RecognizedLine[]> {
  const lowConfidenceLines = recognizedLines.filter(
    ({ words }) => getMeanConfidence(words) < MAX_REREAD_CONFIDENCE,
  );
  // Without one confident line, either the probe has tried every script or the user chose this one.
  if (lowConfidenceLines.length === recognizedLines.length) return recognizedLines;
  const rereadLines = await readSecondScript(
    runtime,
    page,
    lowConfidenceLines.map(({ line }) => line),
    callContext,
  );
  return recognizedLines.map(
    (first) => rereadLines.find(({ line }) => line === first.line) ?? first,
  );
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
  const context = await createReadingContext(runtime, page.image, language);
  const firstReadings = await recognizeLines(context, page.lines, (fraction) =>
    callContext.reportProgress(PROBE_PROGRESS + (1 - PROBE_PROGRESS) * fraction),
  );

  const recognizedLines = await rereadLowConfidenceLines(runtime, page, firstReadings, callContext);
  const textLines = recognizedLines.filter((line) => isText(line, page.textHeight));
  const drawings = recognizedLines
    .filter((line) => !textLines.includes(line))
    .map(({ line }) => line.bbox);
  const graphics = [...page.graphics, ...drawings];
  const pageReading = {
    ...page,
    lines: textLines,
    graphics,
    colors: source.colors,
    rotation,
    hasConfidence: true,
  };
  const content = analyzeLayout(toLayoutInput(pageReading, parameters));
  // Most lines of handwriting are classified as drawings, so drawings count in the confidence.
  const confidence = Math.round(getMeanConfidence(recognizedLines.flatMap(({ words }) => words)));
  const hasWriting = textLines.length > 0 || recognizedLines.length >= MIN_WRITING_LINE_COUNT;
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
