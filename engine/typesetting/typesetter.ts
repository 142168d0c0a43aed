import type { Direction, LanguageCode } from '../../src/domain/languages';
import { splitIntoRuns, type InlineStyle, type RichText } from '../../src/domain/richText';
import { cachePerRuntime, type EngineRuntime } from '../runtime';
import { getBidiLevels } from './bidiLevels';
import { findBreakOpportunities } from './breakOpportunities';
import { getFontAssetName, type FontFileName, type TypefaceName } from './fontFiles';
import { chooseFont, listTypefaces, type FontChoice } from './fontSelection';
import { instantiateHarfBuzz, type HarfBuzz } from './harfbuzz';
import { ShapingFont, type GlyphCluster } from './shapingFont';

/** The style applies wherever a span does not override it. */
export interface ParagraphOptions extends InlineStyle {
  language: LanguageCode;
  direction: Direction;
}

export interface TextFace extends FontChoice {
  font: ShapingFont;
  typeface: TypefaceName;
  style: InlineStyle;
  /** The id of the inline span that the text belongs to. */
  spanId: number | null;
  /** The horizontal scale of the glyphs; 1 unless they are condensed. */
  widthScale: number;
}

export interface TextCluster {
  glyphs: GlyphCluster;
  face: TextFace;
  level: number;
  /** In em of the paragraph's font size. */
  advance: number;
  isSpace: boolean;
  breakAfter: 'never' | 'allowed' | 'required';
}

/** Shaped text in logical order. It can be laid out at any size and width. */
export interface ShapedParagraph {
  clusters: TextCluster[];
  direction: Direction;
}

export const SUPERSCRIPT_SCALE = 0.7;

/** Marks, joiners and variation selectors stay in the font of their base character. */
const GRAPHEME_PATTERN = /[^][\p{M}\p{Cf}]*/gu;
const SPACE_PATTERN = /^[ \n\u3000]/;
const LINE_SEPARATOR_PATTERN = /\r\n?|[\v\f\u0085\u2028\u2029]/g;
const CONTROL_PATTERN = /(?!\n)\p{Cc}/gu;
const UNDRAWN_PATTERN = /[\u00ad\ufeff\u202a-\u202e\u2066-\u2069\p{Cs}]/gu;
const JOINING_CONTEXT_LENGTH = 2;

function cleanText(text: string): string {
  return text
    .replace(LINE_SEPARATOR_PATTERN, '\n')
    .replace(CONTROL_PATTERN, ' ')
    .replace(UNDRAWN_PATTERN, '');
}

/** Shapes paragraphs, loading each font when a character first needs it. */
export class Typesetter {
  private readonly pendingFonts = new Map<FontFileName, Promise<ShapingFont>>();
  private readonly typefaceCache = new Map<string, TypefaceName>();

  constructor(
    private readonly runtime: EngineRuntime,
    private readonly harfBuzz: HarfBuzz,
  ) {}

  async shapeParagraph(richText: RichText, options: ParagraphOptions): Promise<ShapedParagraph> {
    const { language, direction, ...baseStyle } = options;
    const faces: TextFace[] = [];
    let text = '';
    for (const run of splitIntoRuns(richText)) {
      const runText = cleanText(run.placeholder?.displayText ?? run.text);
      const code = run.placeholder ?? run.span;
      const style = { ...baseStyle, ...run.span?.style, ...run.placeholder?.style };
      await this.appendFaces(faces, runText, language, { style, spanId: code?.id ?? null });
      text += runText;
    }
    return { clusters: shapeWords(text, faces, options), direction };
  }

  /** Appends the face of each code unit of `text` to `faces`. */
  private async appendFaces(
    faces: TextFace[],
    text: string,
    language: LanguageCode,
    format: Pick<TextFace, 'style' | 'spanId'>,
  ): Promise<void> {
    let face: TextFace | undefined;
    for (const [grapheme] of text.matchAll(GRAPHEME_PATTERN)) {
      const previousTypeface = faces.at(-1)?.typeface ?? 'sans';
      const key = `${language} ${previousTypeface} ${grapheme.codePointAt(0)}`;
      const typeface =
        this.typefaceCache.get(key) ??
        (await this.findTypeface(grapheme, language, previousTypeface));
      this.typefaceCache.set(key, typeface);
      if (face?.typeface !== typeface) {
        const choice = chooseFont(typeface, !!format.style.bold, !!format.style.italic);
        const font = await this.loadFont(choice.fileName);
        face = { ...choice, ...format, typeface, font, widthScale: 1 };
      }
      for (let count = 0; count < grapheme.length; count++) faces.push(face);
    }
  }

  private async findTypeface(
    grapheme: string,
    language: LanguageCode,
    previousTypeface: TypefaceName,
  ): Promise<TypefaceName> {
    const [character] = grapheme.replace('\n', ' ');
    for (const typeface of listTypefaces(character, language, previousTypeface)) {
      const font = await this.loadFont(chooseFont(typeface, false, false).fileName);
      if (font.hasGlyph(character.codePointAt(0)!)) return typeface;
    }
    return 'sans';
  }

  private loadFont(fileName: FontFileName): Promise<ShapingFont> {
    const pending = this.pendingFonts.get(fileName);
    if (pending) return pending;
    const loading = this.runtime
      .loadAsset(getFontAssetName(fileName))
      .then((bytes) => new ShapingFont(fileName, this.harfBuzz.createFont(bytes)));
    this.pendingFonts.set(fileName, loading);
    loading.catch(() => this.pendingFonts.delete(fileName));
    return loading;
  }
}

/** Shapes word by word, as browsers do, so that results can be cached and rebroken freely. */
function shapeWords(text: string, faces: TextFace[], options: ParagraphOptions): TextCluster[] {
  const footnoteMarkLength = Math.max(
    0,
    faces.findIndex(({ style }) => !style.superscript),
  );
  const levels = getBidiLevels(text, options.direction, footnoteMarkLength);
  const breakOffsets = findBreakOpportunities(text);
  const clusters: TextCluster[] = [];
  let start = 0;
  for (let end = 1; end <= text.length; end++) {
    const isSpace = SPACE_PATTERN.test(text[start]);
    const isWordEnd =
      isSpace || end === text.length || breakOffsets.has(end) || SPACE_PATTERN.test(text[end]);
    if (!isWordEnd && faces[end] === faces[start] && levels[end] === levels[start]) continue;

    const face = faces[start];
    const level = levels[start];
    const isWordStart = start === 0 || breakOffsets.has(start);
    const contextStart = isWordStart ? start : Math.max(0, start - JOINING_CONTEXT_LENGTH);
    const contextEnd = isWordEnd ? end : end + JOINING_CONTEXT_LENGTH;
    const word = face.font.shapeWord({
      text: text.slice(contextStart, contextEnd).replaceAll('\n', ' '),
      start: start - contextStart,
      end: end - contextStart,
      direction: level % 2 === 1 ? 'rtl' : 'ltr',
      language: options.language,
    });
    const emPerUnit = (face.style.superscript ? SUPERSCRIPT_SCALE : 1) / face.font.file.unitsPerEm;
    for (const glyphs of word) {
      const advance = glyphs.advance * emPerUnit;
      clusters.push({ glyphs, face, level, advance, isSpace, breakAfter: 'never' });
    }
    if (breakOffsets.has(end)) {
      clusters[clusters.length - 1].breakAfter = text[start] === '\n' ? 'required' : 'allowed';
    }
    start = end;
  }
  return clusters;
}

export const loadTypesetter = cachePerRuntime(async (runtime) => {
  const harfBuzz = await instantiateHarfBuzz(await runtime.loadAsset('harfbuzz.wasm'));
  return new Typesetter(runtime, harfBuzz);
});
