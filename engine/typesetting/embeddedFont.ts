/**
 * A font subset in a PDF, with one character id (CID) for each code point in visual order. Unlike
 * ligature entries in ToUnicode or ActualText, every extractor reads this back correctly.
 */
import { PDFName, PDFString, type PDFContext, type PDFRef } from 'pdf-lib';

import { createFontSubset, type SubsetGlyph } from './fontSubset';
import type { GlyphCluster, ShapingFont } from './shapingFont';

interface EncodedCharacter extends SubsetGlyph {
  character: string;
}

const ZERO_WIDTH_PATTERN = /[\p{Mn}\p{Cf}]/u;
/** Reserves the rest of TrueType's 65,535 glyph ids for the outlines of the largest font. */
const MAX_CHARACTER_COUNT = 30_000;
const MAX_CMAP_SECTION_LENGTH = 100;
const PDF_UNITS_PER_EM = 1000;
const SYMBOLIC_FONT_FLAG = 4;
const SUBSET_TAG_LENGTH = 6;
/** The box that viewers highlight when text is selected. */
const NOMINAL_METRICS = { Ascent: 850, Descent: -250, CapHeight: 714, StemV: 80, ItalicAngle: 0 };

function formatHex(codeUnit: number): string {
  return codeUnit.toString(16).padStart(4, '0');
}

function formatToUnicodeMap(characters: EncodedCharacter[]): string {
  const entries = characters.map(({ character }, cid) => {
    const codeUnits = character.split('').map((unit) => formatHex(unit.charCodeAt(0)));
    return `<${formatHex(cid)}> <${codeUnits.join('')}>`;
  });
  const sections: string[] = [];
  for (let start = 1; start < entries.length; start += MAX_CMAP_SECTION_LENGTH) {
    const section = entries.slice(start, start + MAX_CMAP_SECTION_LENGTH);
    sections.push(`${section.length} beginbfchar`, ...section, 'endbfchar');
  }
  return [
    '/CIDInit /ProcSet findresource begin 12 dict begin begincmap',
    '/CIDSystemInfo << /Registry (Adobe) /Ordering (UCS) /Supplement 0 >> def',
    '/CMapName /Adobe-Identity-UCS def /CMapType 2 def',
    '1 begincodespacerange <0000> <ffff> endcodespacerange',
    ...sections,
    'endcmap CMapName currentdict /CMap defineresource pop end end',
  ].join('\n');
}

/** The spacing characters share the cluster's advance, and the first of them draws all of it. */
function splitCluster(cluster: GlyphCluster, isRtl: boolean): EncodedCharacter[] {
  const characters = isRtl ? [...cluster.text].reverse() : [...cluster.text];
  const isSpacing = characters.map((character) => !ZERO_WIDTH_PATTERN.test(character));
  if (!isSpacing.includes(true)) isSpacing[0] = true;
  const advance = cluster.advance / isSpacing.filter(Boolean).length;
  return characters.map((character, index) => ({
    character,
    advance: isSpacing[index] ? advance : 0,
    cluster: index === isSpacing.indexOf(true) ? cluster : null,
  }));
}

export class EmbeddedFont {
  readonly ref: PDFRef;
  readonly resourceName: PDFName;
  private readonly characters: EncodedCharacter[] = [{ character: '', advance: 0, cluster: null }];
  private readonly ltrCodes = new Map<GlyphCluster, string>();
  private readonly rtlCodes = new Map<GlyphCluster, string>();

  constructor(
    private readonly context: PDFContext,
    private readonly font: ShapingFont,
  ) {
    this.ref = context.nextRef();
    this.resourceName = PDFName.of(`Twinleaf${this.ref.objectNumber}`);
  }

  isFull(): boolean {
    return this.characters.length > MAX_CHARACTER_COUNT;
  }

  /** Returns the cluster's CIDs in hexadecimal. */
  encodeCluster(cluster: GlyphCluster, isRtl: boolean): string {
    const codes = isRtl ? this.rtlCodes : this.ltrCodes;
    let code = codes.get(cluster);
    if (code === undefined) {
      const cids = splitCluster(cluster, isRtl).map((entry) => this.characters.push(entry) - 1);
      code = cids.map(formatHex).join('');
      codes.set(cluster, code);
    }
    return code;
  }

  writeObjects(): void {
    const { context, characters } = this;
    const { file } = this.font;
    const fontName = `${this.getSubsetTag()}+${this.font.name.replace(/_\d*/g, '-')}`;
    const subset = createFontSubset(file, characters);
    const descriptor = context.obj({
      ...NOMINAL_METRICS,
      Type: 'FontDescriptor',
      FontName: fontName,
      Flags: SYMBOLIC_FONT_FLAG,
      FontBBox: [-1000, -1000, 3000, 2000],
      FontFile2: context.register(context.flateStream(subset, { Length1: subset.length })),
    });
    const widths = characters.map(({ advance }) => (advance * PDF_UNITS_PER_EM) / file.unitsPerEm);
    const descendant = context.obj({
      Type: 'Font',
      Subtype: 'CIDFontType2',
      BaseFont: fontName,
      CIDSystemInfo: {
        Registry: PDFString.of('Adobe'),
        Ordering: PDFString.of('Identity'),
        Supplement: 0,
      },
      FontDescriptor: context.register(descriptor),
      CIDToGIDMap: 'Identity',
      W: [0, widths.map(Math.round)],
    });
    const fontDictionary = context.obj({
      Type: 'Font',
      Subtype: 'Type0',
      BaseFont: fontName,
      Encoding: 'Identity-H',
      DescendantFonts: [context.register(descendant)],
      ToUnicode: context.register(context.flateStream(formatToUnicodeMap(characters))),
    });
    context.assign(this.ref, fontDictionary);
  }

  /** Six capital letters that differ between the subsets of one file. */
  private getSubsetTag(): string {
    const digits = this.ref.objectNumber.toString(26).padStart(SUBSET_TAG_LENGTH, '0');
    return Array.from(digits, (digit) => String.fromCharCode(65 + parseInt(digit, 26))).join('');
  }
}
