import { mergeBoxes } from '../../src/domain/geometry';
import { splitBefore } from '../layout/collections';
import type { HarfBuzzFont, ShapedGlyph, ShapingRequest } from './harfbuzz';
import { TrueTypeFile, type GlyphBounds } from './trueTypeFile';

/** A glyph at an offset, in font units, from the origin of its cluster. */
export interface GlyphComponent {
  glyphId: number;
  x: number;
  y: number;
}

/** The smallest unit of shaped text: characters and the glyphs that draw them together. */
export interface GlyphCluster {
  text: string;
  /** In font units. */
  advance: number;
  /** Without blank glyphs. */
  components: GlyphComponent[];
  bounds: GlyphBounds;
}

const MAX_CACHED_WORD_COUNT = 20_000;

/** Shapes words with one font. Equal clusters are the same object, so they can be map keys. */
export class ShapingFont {
  readonly file: TrueTypeFile;
  private readonly wordCache = new Map<string, GlyphCluster[]>();
  private readonly clusterCache = new Map<string, GlyphCluster>();

  constructor(
    readonly name: string,
    private readonly harfBuzzFont: HarfBuzzFont,
  ) {
    this.file = new TrueTypeFile(harfBuzzFont.getBytes);
  }

  hasGlyph(codePoint: number): boolean {
    return this.harfBuzzFont.hasGlyph(codePoint);
  }

  /** Returns the clusters in logical order. */
  shapeWord(request: ShapingRequest): GlyphCluster[] {
    const { text, start, end, direction, language } = request;
    const key = `${language} ${direction} ${start} ${end} ${text}`;
    const cached = this.wordCache.get(key);
    if (cached) return cached;
    if (this.wordCache.size >= MAX_CACHED_WORD_COUNT) {
      this.wordCache.clear();
      this.clusterCache.clear();
    }
    const groups = splitBefore(
      this.harfBuzzFont.shapeText(request),
      (glyph, previous) => glyph.textOffset !== previous.textOffset,
    );
    if (direction === 'rtl') groups.reverse();
    const clusters = groups.map((glyphs, index) => {
      const clusterEnd = groups[index + 1]?.[0].textOffset ?? end;
      return this.getCluster(text.slice(glyphs[0].textOffset, clusterEnd), glyphs);
    });
    this.wordCache.set(key, clusters);
    return clusters;
  }

  private getCluster(text: string, glyphs: ShapedGlyph[]): GlyphCluster {
    const glyphKeys = glyphs.map(
      ({ glyphId, advance, offsetX, offsetY }) => `${glyphId},${advance},${offsetX},${offsetY}`,
    );
    const key = `${glyphKeys.join(';')} ${text}`;
    const cluster = this.clusterCache.get(key) ?? this.createCluster(text, glyphs);
    this.clusterCache.set(key, cluster);
    return cluster;
  }

  private createCluster(text: string, glyphs: ShapedGlyph[]): GlyphCluster {
    const components: GlyphComponent[] = [];
    const componentBounds: GlyphBounds[] = [];
    let advance = 0;
    for (const glyph of glyphs) {
      const x = advance + glyph.offsetX;
      const y = glyph.offsetY;
      advance += glyph.advance;
      const bounds = this.file.getGlyphBounds(glyph.glyphId);
      if (!bounds) continue;
      components.push({ glyphId: glyph.glyphId, x, y });
      componentBounds.push([bounds[0] + x, bounds[1] + y, bounds[2] + x, bounds[3] + y]);
    }
    const bounds: GlyphBounds = components.length > 0 ? mergeBoxes(componentBounds) : [0, 0, 0, 0];
    return { text, advance, components, bounds };
  }
}
