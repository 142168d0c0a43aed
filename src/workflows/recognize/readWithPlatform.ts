/** Reads a page with the phone's own recognizer, if the page is in one of its scripts. */
import type {
  PageImage,
  PageProbe,
  ProbeOptions,
  RecognizedPage,
} from '../../domain/engine/ocrApi';
import { detectFileSignature } from '../../domain/fileSignature';
import {
  addRotations,
  invertRotation,
  rotateBox,
  scaleBox,
  type Box,
  type Rotation,
} from '../../domain/geometry';
import { countScriptLetters, detectLanguage, detectScript } from '../../domain/languageDetection';
import { LANGUAGES, type LanguageCode } from '../../domain/languages';
import { isPlatformScript, type PlatformLine, type PlatformScript } from '../../domain/recognition';
import type { TextRecognizer } from '../../services/textRecognizer';
import { TEMPORARY_DIRECTORY } from '../../storage/fileStore';
import type { WorkflowContext } from '../context';

/** The phone has no Tesseract model for these, so their probe is below `MIN_PROBE_CONFIDENCE`. */
const UNPROBED_SCRIPTS: PlatformScript[] = ['han', 'japanese', 'korean', 'devanagari'];
const MIN_PROBE_CONFIDENCE = 75;

/** Fewer letters than this may be noise that a model misread as its own script. */
const MIN_LETTER_COUNT = 8;

type RecognizeLines = (script: PlatformScript) => Promise<PlatformLine[]>;

function joinLines(lines: PlatformLine[]): string {
  return lines.map((line) => line.text).join('\n');
}

/** Returns the reading whose model found the most text of its own script, or null. */
async function readUnprobedScripts(recognizeLines: RecognizeLines): Promise<PlatformLine[] | null> {
  let bestLines: PlatformLine[] | null = null;
  let bestLetterCount = 0;
  for (const script of UNPROBED_SCRIPTS) {
    const lines = await recognizeLines(script);
    const text = joinLines(lines);
    if (detectScript(text) !== script) continue;
    const hanCount = script === 'han' ? 0 : countScriptLetters(text, 'han');
    const letterCount = countScriptLetters(text, script) + hanCount;
    if (letterCount > bestLetterCount) [bestLines, bestLetterCount] = [lines, letterCount];
  }
  return bestLetterCount >= MIN_LETTER_COUNT ? bestLines : null;
}

/** Returns null if the page is in a script that only Tesseract reads. */
async function readBestScript(
  recognizeLines: RecognizeLines,
  probe: PageProbe,
  isScriptKnown: boolean,
): Promise<PlatformLine[] | null> {
  const { script } = LANGUAGES[probe.language];
  const unprobedLines = isScriptKnown ? null : await readUnprobedScripts(recognizeLines);
  return unprobedLines ?? (isPlatformScript(script) ? recognizeLines(script) : null);
}

/** Returns the rotation that makes most of the text of `lines` upright. */
function findUprightRotation(lines: PlatformLine[]): Rotation {
  const characterCounts = [0, 0, 0, 0];
  for (const { angle, text } of lines)
    characterCounts[(Math.round(-angle / 90) + 4) % 4] += text.length;
  return (characterCounts.indexOf(Math.max(...characterCounts)) * 90) as Rotation;
}

/** The recognizer takes a file, and reads upright text best. Boxes are those of `imageBytes`. */
async function readUprightImage(
  { files, imaging, createId }: WorkflowContext,
  recognizer: TextRecognizer,
  imageBytes: Uint8Array,
  probe: PageProbe,
  isScriptKnown: boolean,
): Promise<PlatformLine[] | null> {
  const { rotation } = probe;
  const original = await imaging.getImageSize(imageBytes);
  // Rendering blocks the JavaScript thread, so an upright image is passed unchanged.
  const image =
    rotation === 0
      ? { ...original, bytes: imageBytes }
      : await imaging.renderPage(imageBytes, {
          cropQuad: null,
          rotation,
          filter: 'color',
          format: 'jpeg',
        });
  const scale = Math.max(original.width, original.height) / Math.max(image.width, image.height);
  const path = `${TEMPORARY_DIRECTORY}/${createId()}.${detectFileSignature(image.bytes)}`;
  await files.writeFile(path, image.bytes);
  try {
    const uri = await files.getUri(path);
    const recognizeLines: RecognizeLines = (script) => recognizer.recognizeLines(uri, script);
    const lines = await readBestScript(recognizeLines, probe, isScriptKnown);
    const toOriginalBox = (box: Box): Box =>
      scaleBox(rotateBox(box, image, invertRotation(rotation)), scale);
    return (
      lines?.map((line) => ({
        ...line,
        words: line.words.map(({ text, bbox }) => ({ text, bbox: toOriginalBox(bbox) })),
      })) ?? null
    );
  } finally {
    await files.deletePath(path);
  }
}

/** Reads a page on a phone: with `recognizer` where it knows the script, otherwise with Tesseract. */
export async function readWithPlatform(
  context: WorkflowContext,
  recognizer: TextRecognizer,
  image: PageImage,
  options: ProbeOptions,
): Promise<RecognizedPage> {
  const { engine } = context;
  const { imageBytes } = image;
  // The recognizer also finds text where the probe sees no line, such as in a picture.
  const probe = (await engine.call('ocr.probePage', { imageBytes, ...options })) ?? {
    language: options.language ?? 'en',
    rotation: options.rotation ?? 0,
    confidence: 100,
  };
  const isProbeReliable = probe.confidence >= MIN_PROBE_CONFIDENCE;
  const isScriptKnown = Boolean(options.language) || isProbeReliable;
  // An unreliable probe gives only the axis of the lines. The line angles give their direction.
  const firstRotation =
    options.rotation ?? (isProbeReliable ? probe.rotation : ((probe.rotation % 180) as Rotation));
  const lines =
    isScriptKnown && !isPlatformScript(LANGUAGES[probe.language].script)
      ? null
      : await readUprightImage(
          context,
          recognizer,
          imageBytes,
          { ...probe, rotation: firstRotation },
          isScriptKnown,
        );
  if (!lines) {
    const { language, rotation } = probe;
    return engine.call('ocr.recognizePage', { ...image, language, rotation });
  }
  const language: LanguageCode =
    options.language ?? detectLanguage(joinLines(lines)) ?? probe.language;
  const rotation = options.rotation ?? addRotations(firstRotation, findUprightRotation(lines));
  return engine.call('ocr.analyzePlatformLines', { ...image, lines, language, rotation });
}
