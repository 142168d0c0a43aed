/** `[xMin, yMin, xMax, yMax]` in font units, with y pointing up. */
export type GlyphBounds = [number, number, number, number];

export const TABLE_DIRECTORY_OFFSET = 12;
export const TABLE_RECORD_BYTES = 16;
export const GLYPH_HEADER_BYTES = 10;
export const HEAD_LOCA_FORMAT_OFFSET = 50;
const HEAD_UNITS_PER_EM_OFFSET = 18;

export function createDataView(bytes: Uint8Array): DataView {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

/** Reads the tables and outlines of a bundled TrueType font. */
export class TrueTypeFile {
  readonly unitsPerEm: number;
  private readonly tableRanges = new Map<string, [start: number, end: number]>();
  private readonly hasLongOffsets: boolean;

  constructor(private readonly getBytes: () => Uint8Array) {
    const bytes = getBytes();
    const view = createDataView(bytes);
    for (let index = 0; index < view.getUint16(4); index++) {
      const record = TABLE_DIRECTORY_OFFSET + index * TABLE_RECORD_BYTES;
      const tag = String.fromCharCode(...bytes.subarray(record, record + 4));
      const start = view.getUint32(record + 8);
      this.tableRanges.set(tag, [start, start + view.getUint32(record + 12)]);
    }
    const head = createDataView(this.getTable('head'));
    this.unitsPerEm = head.getUint16(HEAD_UNITS_PER_EM_OFFSET);
    this.hasLongOffsets = head.getInt16(HEAD_LOCA_FORMAT_OFFSET) === 1;
  }

  /** Returns an empty array for a table that the font lacks. */
  getTable(tag: string): Uint8Array {
    const [start, end] = this.tableRanges.get(tag) ?? [0, 0];
    return this.getBytes().subarray(start, end);
  }

  /** Returns the glyph's entry in `glyf`, which is empty for a blank glyph. */
  getGlyphData(glyphId: number): Uint8Array {
    const loca = createDataView(this.getTable('loca'));
    const [start, end] = [glyphId, glyphId + 1].map((index) =>
      this.hasLongOffsets ? loca.getUint32(index * 4) : loca.getUint16(index * 2) * 2,
    );
    return this.getTable('glyf').subarray(start, end);
  }

  getGlyphBounds(glyphId: number): GlyphBounds | null {
    const data = this.getGlyphData(glyphId);
    if (data.length === 0) return null;
    const view = createDataView(data);
    return [view.getInt16(2), view.getInt16(4), view.getInt16(6), view.getInt16(8)];
  }
}
