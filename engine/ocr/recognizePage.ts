import { hasLetters } from '../../src/domain/direction';
import type { PageImage, ProbeOptions, RecognizedPage } from '../../src/domain/engine/ocrApi';
import { getBoxHeight, getBoxWidth } from '../../src/domain/geometry';
import type { CallContext, EngineRuntime } from '../runtime';
import { loadNumberReader } from './numbers/numberReader';
import { buildPageContent, loadPageSource } from './pageSource';
import { probePage } from './probePage';
import { getMeanConfidence, hasDigits, type ReadLine } from './reading/lineWord';
import { readLine } from './reading/readLine';
import { loadLineReader } from './tesseract/tesseract';

/** Printed pages score 80 or more; Nastaliq and handwriting about 55. */
const MIN_READABLE_CONFIDENCE = 68;

/** Logos, signatures and dirt are short and read badly. Widths are in line heights. */
const MAX_DRAWING_WIDTH = 5;
const MAX_DRAWING_CONFIDENCE = 35;
const MAX_SPECK_WIDTH = 1.2;
const MAX_SPECK_CONFIDENCE = 60;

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

function isText({ line, words }: ReadLine): boolean {
  const width = getBoxWidth(line.bbox) / getBoxHeight(line.bbox);
  const confidence = getMeanConfidence(words);
  const text = words.map((word) => word.text).join('');
  if (words.length === 0) return false;
  if (width <= MAX_SPECK_WIDTH) {
    const isStroke = !hasLetters(text) && !hasDigits(text) && width < 0.5;
    return confidence > MAX_SPECK_CONFIDENCE && !isStroke;
  }
  return width > MAX_DRAWING_WIDTH || confidence > MAX_DRAWING_CONFIDENCE;
}

export async function recognizePage(
  runtime: EngineRuntime,
  parameters: PageImage & ProbeOptions,
  { reportProgress }: CallContext,
): Promise<RecognizedPage> {
  const source = await loadPageSource(runtime, parameters.imageBytes);
  const lineReader = await loadLineReader(runtime);
  const { segmenter } = source;
  const probe =
    parameters.language && typeof parameters.rotation === 'number'
      ? { language: parameters.language, rotation: parameters.rotation }
      : await probePage({ segmenter, lineReader, usesPhoneModels: false }, parameters);
  if (!probe) return EMPTY_PAGE;

  const { language, rotation } = probe;
  const { image, lines, rules, graphics } = segmenter.segmentPage(rotation);
  const context = { image, language, lineReader, numberReader: await loadNumberReader(runtime) };
  const readLines: ReadLine[] = [];
  for (const [index, line] of lines.entries()) {
    await reportProgress(PROBE_PROGRESS + ((1 - PROBE_PROGRESS) * index) / lines.length);
    readLines.push(await readLine(context, line));
  }

  const textLines = readLines.filter(isText);
  const drawings = readLines.filter((line) => !isText(line)).map(({ line }) => line.bbox);
  const content = buildPageContent(source, parameters, rotation, {
    lines: textLines,
    rules,
    graphics: [...graphics, ...drawings],
    hasConfidence: true,
  });
  if (textLines.length === 0) return { ...EMPTY_PAGE, ...content, rotation };
  const confidence = Math.round(getMeanConfidence(textLines.flatMap(({ words }) => words)));
  const isUnreadable = confidence < MIN_READABLE_CONFIDENCE;
  return { ...content, language, rotation, confidence, isUnreadable };
}
