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
  type Size,
} from '../../domain/geometry';
import { countScriptLetters, detectLanguage, detectScript } from '../../domain/languageDetection';
import { LANGUAGES, type LanguageCode } from '../../domain/languages';
import { isPlatformScript, type PlatformLine, type PlatformScript } from '../../domain/recognition';
import type { Imaging } from '../../imaging/imaging';
import type { TextRecognizer } from '../../services/textRecognizer';
import { TEMPORARY_DIRECTORY } from '../../storage/fileStore';
import type { WorkflowContext } from '../context';

/** The phone has no Tesseract model for these; on such pages the probe stays below this. */
const UNPROBED_SCRIPTS: PlatformScript[] = ['han', 'japanese', 'korean', 'devanagari'];
const MIN_PROBE_CONFIDENCE = 75;

/** Fewer letters than this may be noise that a model took for its own script. */
const MIN_LETTER_COUNT = 8;

type ReadLines = (script: PlatformScript) => Promise<PlatformLine[]>;

function joinLines(lines: PlatformLine[]): string {
  return lines.map((line) => line.text).join('\n');
}

/** Returns the reading whose model found the most text of its own script, or null. */
async function readUnprobedScripts(readLines: ReadLines): Promise<PlatformLine[] | null> {
  let best: { lines: PlatformLine[]; letterCount: number } | null = null;
  for (const script of UNPROBED_SCRIPTS) {
    const lines = await readLines(script);
    const text = joinLines(lines);
    if (detectScript(text) !== script) continue;
    const hanCount = script === 'han' ? 0 : countScriptLetters(text, 'han');
    const letterCount = countScriptLetters(text, script) + hanCount;
    if (letterCount > (best?.letterCount ?? MIN_LETTER_COUNT - 1)) best = { lines, letterCount };
  }
  return best?.lines ?? null;
}

/** Returns null if the page is in a script that only Tesseract reads. */
async function readBestScript(
  readLines: ReadLines,
  probe: PageProbe,
  isScriptKnown: boolean,
): Promise<PlatformLine[] | null> {
  const { script } = LANGUAGES[probe.language];
  const unprobedLines = isScriptKnown ? null : await readUnprobedScripts(readLines);
  return unprobedLines ?? (isPlatformScript(script) ? readLines(script) : null);
}

/** Returns the rotation that makes most of the text of `lines` upright. */
function findUprightRotation(lines: PlatformLine[]): Rotation {
  const characterCounts = [0, 0, 0, 0];
  for (const { angle, text } of lines)
    characterCounts[(Math.round(-angle / 90) + 4) % 4] += text.length;
  return (characterCounts.indexOf(Math.max(...characterCounts)) * 90) as Rotation;
}

/** An upright image is returned as it is: rendering blocks the JavaScript thread. */
async function rotateImage(
  imaging: Imaging,
  bytes: Uint8Array,
  rotation: Rotation,
): Promise<Size & { bytes: Uint8Array }> {
  if (rotation === 0) return { ...(await imaging.getImageSize(bytes)), bytes };
  return imaging.renderPage(bytes, { cropQuad: null, rotation, filter: 'color', format: 'jpeg' });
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
  const image = await rotateImage(imaging, imageBytes, rotation);
  const original = await imaging.getImageSize(imageBytes);
  const scale = Math.max(original.width, original.height) / Math.max(image.width, image.height);
  const path = `${TEMPORARY_DIRECTORY}/${createId()}.${detectFileSignature(image.bytes)}`;
  await files.writeFile(path, image.bytes);
  try {
    const uri = await files.getUri(path);
    const readLines: ReadLines = (script) => recognizer.recognizeLines(uri, script);
    const lines = await readBestScript(readLines, probe, isScriptKnown);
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
  const isScriptKnown = Boolean(options.language) || probe.confidence >= MIN_PROBE_CONFIDENCE;
  // A weak probe knows the axis of the lines, but not their direction; the line angles tell that.
  const isDirectionKnown = probe.confidence >= MIN_PROBE_CONFIDENCE;
  const firstRotation =
    options.rotation ?? (isDirectionKnown ? probe.rotation : ((probe.rotation % 180) as Rotation));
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
