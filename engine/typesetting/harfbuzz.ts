/**
 * HarfBuzz through the C API of its WASM module. The package's JavaScript wrapper fetches the
 * module with a top-level await, which an offline worker bundle cannot do.
 */
import type { Direction } from '../../src/domain/languages';

type Pointer = number;

interface HarfBuzzExports {
  memory: WebAssembly.Memory;
  __wasm_call_ctors(): void;
  malloc(byteLength: number): Pointer;
  free(pointer: Pointer): void;
  hb_blob_create(data: Pointer, length: number, mode: number, userData: 0, destroy: 0): Pointer;
  hb_face_create(blob: Pointer, faceIndex: number): Pointer;
  hb_font_create(face: Pointer): Pointer;
  hb_font_get_nominal_glyph(font: Pointer, codePoint: number, glyphId: Pointer): number;
  hb_language_from_string(tag: Pointer, length: number): Pointer;
  hb_buffer_create(): Pointer;
  hb_buffer_reset(buffer: Pointer): void;
  hb_buffer_add_utf16(
    buffer: Pointer,
    text: Pointer,
    textLength: number,
    itemOffset: number,
    itemLength: number,
  ): void;
  hb_buffer_set_direction(buffer: Pointer, direction: number): void;
  hb_buffer_set_language(buffer: Pointer, language: Pointer): void;
  hb_buffer_guess_segment_properties(buffer: Pointer): void;
  hb_buffer_get_length(buffer: Pointer): number;
  hb_buffer_get_glyph_infos(buffer: Pointer, length: 0): Pointer;
  hb_buffer_get_glyph_positions(buffer: Pointer, length: 0): Pointer;
  hb_shape(font: Pointer, buffer: Pointer, features: 0, featureCount: 0): void;
}

export interface ShapingRequest {
  /** Only `start..end` is shaped; the rest decides how its first and last letters join. */
  text: string;
  start: number;
  end: number;
  direction: Direction;
  language: string;
}

/** Lengths are in font units. */
export interface ShapedGlyph {
  glyphId: number;
  /** The offset in the text of the first character of the glyph's cluster. */
  textOffset: number;
  advance: number;
  offsetX: number;
  offsetY: number;
}

export interface HarfBuzzFont {
  /** A view into WASM memory, valid until the next call that allocates. */
  getBytes(): Uint8Array;
  hasGlyph(codePoint: number): boolean;
  /** Returns the glyphs from left to right. */
  shapeText(request: ShapingRequest): ShapedGlyph[];
}

const HB_MEMORY_MODE_WRITABLE = 2;
const HB_DIRECTIONS = { ltr: 4, rtl: 5 };
/** The size of both `hb_glyph_info_t` and `hb_glyph_position_t`, in 32-bit fields. */
const GLYPH_FIELD_COUNT = 5;
const WASM_PAGE_BYTES = 65_536;

export class HarfBuzz {
  private readonly buffer: Pointer;
  private readonly glyphIdOutput: Pointer;

  constructor(private readonly wasm: HarfBuzzExports) {
    wasm.__wasm_call_ctors();
    this.buffer = wasm.hb_buffer_create();
    this.glyphIdOutput = wasm.malloc(Uint32Array.BYTES_PER_ELEMENT);
  }

  /** The font stays in memory for the life of the module. */
  createFont(bytes: Uint8Array): HarfBuzzFont {
    const { wasm } = this;
    const byteLength = bytes.length;
    const data = this.copyToHeap(bytes);
    const blob = wasm.hb_blob_create(data, byteLength, HB_MEMORY_MODE_WRITABLE, 0, 0);
    const font = wasm.hb_font_create(wasm.hb_face_create(blob, 0));
    return {
      getBytes: () => new Uint8Array(wasm.memory.buffer, data, byteLength),
      hasGlyph: (codePoint) =>
        wasm.hb_font_get_nominal_glyph(font, codePoint, this.glyphIdOutput) !== 0,
      shapeText: (request) => this.shapeText(font, request),
    };
  }

  private copyToHeap(bytes: Uint8Array): Pointer {
    const pointer = this.wasm.malloc(bytes.length);
    new Uint8Array(this.wasm.memory.buffer).set(bytes, pointer);
    return pointer;
  }

  private shapeText(font: Pointer, request: ShapingRequest): ShapedGlyph[] {
    const { wasm, buffer } = this;
    const { text, start, end, direction, language } = request;
    const codeUnits = Uint16Array.from({ length: text.length }, (_, index) =>
      text.charCodeAt(index),
    );
    const textPointer = this.copyToHeap(new Uint8Array(codeUnits.buffer));
    const tagPointer = this.copyToHeap(Uint8Array.from(language, (letter) => letter.charCodeAt(0)));
    wasm.hb_buffer_reset(buffer);
    wasm.hb_buffer_add_utf16(buffer, textPointer, text.length, start, end - start);
    wasm.hb_buffer_set_direction(buffer, HB_DIRECTIONS[direction]);
    wasm.hb_buffer_set_language(buffer, wasm.hb_language_from_string(tagPointer, language.length));
    wasm.hb_buffer_guess_segment_properties(buffer);
    wasm.hb_shape(font, buffer, 0, 0);
    wasm.free(textPointer);
    wasm.free(tagPointer);
    return this.readGlyphs();
  }

  private readGlyphs(): ShapedGlyph[] {
    const { wasm, buffer } = this;
    const fieldCount = wasm.hb_buffer_get_length(buffer) * GLYPH_FIELD_COUNT;
    const infosPointer = wasm.hb_buffer_get_glyph_infos(buffer, 0);
    const positionsPointer = wasm.hb_buffer_get_glyph_positions(buffer, 0);
    const infos = new Uint32Array(wasm.memory.buffer, infosPointer, fieldCount);
    const positions = new Int32Array(wasm.memory.buffer, positionsPointer, fieldCount);
    const glyphs: ShapedGlyph[] = [];
    for (let index = 0; index < fieldCount; index += GLYPH_FIELD_COUNT) {
      glyphs.push({
        glyphId: infos[index],
        textOffset: infos[index + 2],
        advance: positions[index],
        offsetX: positions[index + 2],
        offsetY: positions[index + 3],
      });
    }
    return glyphs;
  }
}

export async function instantiateHarfBuzz(wasmBytes: Uint8Array): Promise<HarfBuzz> {
  function abort(): never {
    throw new Error('HarfBuzz aborted');
  }

  function resizeHeap(byteLength: number): number {
    wasm.memory.grow(Math.ceil((byteLength - wasm.memory.buffer.byteLength) / WASM_PAGE_BYTES));
    return 1;
  }

  const { instance } = await WebAssembly.instantiate(wasmBytes as Uint8Array<ArrayBuffer>, {
    wasi_snapshot_preview1: { proc_exit: abort },
    env: {
      _abort_js: abort,
      _setitimer_js: abort,
      _emscripten_runtime_keepalive_clear: abort,
      emscripten_resize_heap: resizeHeap,
    },
  });
  const wasm = instance.exports as unknown as HarfBuzzExports;
  return new HarfBuzz(wasm);
}
