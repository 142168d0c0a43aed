/** Builds a TrueType font in which each glyph that a PDF draws is a composite of a whole cluster. */
import type { GlyphCluster } from './shapingFont';
import {
  createDataView,
  GLYPH_HEADER_BYTES,
  HEAD_LOCA_FORMAT_OFFSET,
  TABLE_DIRECTORY_OFFSET,
  TABLE_RECORD_BYTES,
  type TrueTypeFile,
} from './trueTypeFile';

export interface SubsetGlyph {
  /** In font units. */
  advance: number;
  /** Null for a blank glyph. */
  cluster: GlyphCluster | null;
}

const ARGUMENTS_ARE_WORDS = 0x0001;
const ARGUMENTS_ARE_OFFSETS = 0x0002;
const HAS_SCALE = 0x0008;
const HAS_MORE_COMPONENTS = 0x0020;
const HAS_XY_SCALE = 0x0040;
const HAS_MATRIX = 0x0080;
const COMPONENT_BYTES = 8;

const TRUE_TYPE_VERSION = 0x00010000;
const HEAD_CHECKSUM_OFFSET = 8;
const HHEA_METRIC_COUNT_OFFSET = 34;
const MAXP_GLYPH_COUNT_OFFSET = 4;
/** maxCompositePoints, maxCompositeContours, maxComponentElements and maxComponentDepth. */
const MAXP_COMPOSITE_LIMITS = [
  [10, 4096],
  [12, 256],
  [28, 64],
  [30, 8],
];
const HINTING_TAGS = ['cvt ', 'fpgm', 'prep'];

function alignToWord(byteLength: number): number {
  return Math.ceil(byteLength / 4) * 4;
}

function getComponentLength(flags: number): number {
  const argumentBytes = flags & ARGUMENTS_ARE_WORDS ? 4 : 2;
  if (flags & HAS_MATRIX) return 12 + argumentBytes;
  if (flags & HAS_XY_SCALE) return 8 + argumentBytes;
  return (flags & HAS_SCALE ? 6 : 4) + argumentBytes;
}

/** Replaces, in place, the glyph ids that a composite glyph refers to. */
function renumberComponents(data: Uint8Array, getSubsetId: (glyphId: number) => number): void {
  const view = createDataView(data);
  let hasComponent = data.length > 0 && view.getInt16(0) < 0;
  for (let offset = GLYPH_HEADER_BYTES; hasComponent;) {
    const flags = view.getUint16(offset);
    view.setUint16(offset + 2, getSubsetId(view.getUint16(offset + 2)));
    hasComponent = (flags & HAS_MORE_COMPONENTS) !== 0;
    offset += getComponentLength(flags);
  }
}

function createCompositeGlyph(cluster: GlyphCluster | null): Uint8Array {
  if (!cluster || cluster.components.length === 0) return new Uint8Array();
  const { components, bounds } = cluster;
  const data = new Uint8Array(GLYPH_HEADER_BYTES + components.length * COMPONENT_BYTES);
  const view = createDataView(data);
  const componentFields = components.flatMap(({ glyphId, x, y }, index) => {
    const moreFlag = index < components.length - 1 ? HAS_MORE_COMPONENTS : 0;
    return [ARGUMENTS_ARE_WORDS | ARGUMENTS_ARE_OFFSETS | moreFlag, glyphId, x, y];
  });
  [-1, ...bounds, ...componentFields].forEach((field, index) => view.setInt16(index * 2, field));
  return data;
}

/** Returns the composites of `glyphs`, followed by the outlines that they refer to. */
function collectOutlines(file: TrueTypeFile, glyphs: SubsetGlyph[]): Uint8Array[] {
  const outlines = glyphs.map(({ cluster }) => createCompositeGlyph(cluster));
  const subsetIds = new Map<number, number>();

  function getSubsetId(glyphId: number): number {
    const subsetId =
      subsetIds.get(glyphId) ?? outlines.push(file.getGlyphData(glyphId).slice()) - 1;
    subsetIds.set(glyphId, subsetId);
    return subsetId;
  }

  // The iterator also visits the outlines that getSubsetId appends.
  for (const outline of outlines) renumberComponents(outline, getSubsetId);
  return outlines;
}

function createGlyphTables(
  outlines: Uint8Array[],
  glyphs: SubsetGlyph[],
): Record<string, Uint8Array> {
  const glyf = new Uint8Array(outlines.reduce((sum, data) => sum + alignToWord(data.length), 0));
  const loca = new Uint8Array((outlines.length + 1) * 4);
  const hmtx = new Uint8Array(outlines.length * 4);
  const locaView = createDataView(loca);
  const hmtxView = createDataView(hmtx);
  let offset = 0;
  outlines.forEach((data, index) => {
    glyf.set(data, offset);
    offset += alignToWord(data.length);
    locaView.setUint32((index + 1) * 4, offset);
    hmtxView.setUint16(index * 4, Math.max(0, glyphs[index]?.advance ?? 0));
    // Renderers shift an outline unless its left side bearing equals xMin.
    if (data.length > 0) hmtx.set(data.subarray(2, 4), index * 4 + 2);
  });
  return { glyf, loca, hmtx };
}

function createHeaderTables(file: TrueTypeFile, glyphCount: number): Record<string, Uint8Array> {
  const [head, hhea, maxp] = ['head', 'hhea', 'maxp'].map((tag) => file.getTable(tag).slice());
  createDataView(head).setUint32(HEAD_CHECKSUM_OFFSET, 0);
  createDataView(head).setInt16(HEAD_LOCA_FORMAT_OFFSET, 1);
  createDataView(hhea).setUint16(HHEA_METRIC_COUNT_OFFSET, glyphCount);
  createDataView(maxp).setUint16(MAXP_GLYPH_COUNT_OFFSET, glyphCount);
  for (const [offset, limit] of MAXP_COMPOSITE_LIMITS)
    createDataView(maxp).setUint16(offset, limit);
  return { head, hhea, maxp };
}

function computeChecksum(view: DataView, start: number, end: number): number {
  let sum = 0;
  for (let offset = start; offset < end; offset += 4) sum = (sum + view.getUint32(offset)) >>> 0;
  return sum;
}

function serializeTables(tables: Record<string, Uint8Array>): Uint8Array {
  const tags = Object.keys(tables)
    .filter((tag) => tables[tag].length > 0)
    .sort();
  let offset = TABLE_DIRECTORY_OFFSET + tags.length * TABLE_RECORD_BYTES;
  const bytes = new Uint8Array(
    tags.reduce((sum, tag) => sum + alignToWord(tables[tag].length), offset),
  );
  const view = createDataView(bytes);
  const entrySelector = Math.floor(Math.log2(tags.length));
  const searchRange = 2 ** entrySelector * TABLE_RECORD_BYTES;
  view.setUint32(0, TRUE_TYPE_VERSION);
  view.setUint16(4, tags.length);
  view.setUint16(6, searchRange);
  view.setUint16(8, entrySelector);
  view.setUint16(10, tags.length * TABLE_RECORD_BYTES - searchRange);
  tags.forEach((tag, index) => {
    const record = TABLE_DIRECTORY_OFFSET + index * TABLE_RECORD_BYTES;
    const end = offset + alignToWord(tables[tag].length);
    bytes.set(tables[tag], offset);
    bytes.set(
      Array.from(tag, (letter) => letter.charCodeAt(0)),
      record,
    );
    view.setUint32(record + 4, computeChecksum(view, offset, end));
    view.setUint32(record + 8, offset);
    view.setUint32(record + 12, tables[tag].length);
    offset = end;
  });
  return bytes;
}

/** The glyph id of each of `glyphs` in the result is its index. */
export function createFontSubset(file: TrueTypeFile, glyphs: SubsetGlyph[]): Uint8Array {
  const outlines = collectOutlines(file, glyphs);
  return serializeTables({
    ...createGlyphTables(outlines, glyphs),
    ...createHeaderTables(file, outlines.length),
    ...Object.fromEntries(HINTING_TAGS.map((tag) => [tag, file.getTable(tag)])),
  });
}
