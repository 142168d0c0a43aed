/** The part of tesseract.js-core's Emscripten module that the engine uses. It ships no types. */
declare module 'tesseract.js-core/*' {
  export interface TessBaseApi {
    /** Returns 0 on success. */
    Init(dataDirectory: string, model: string, engineMode: number): number;
    SetVariable(name: string, value: string): boolean;
    SetPageSegMode(mode: number): void;
    /** Reads the file `/input`. Returns 0 on success. */
    SetImageFile(exifOrientation: number, angle: number): number;
    Recognize(monitor: null): number;
    GetUTF8Text(): string;
    GetTSVText(pageNumber: number): string;
  }

  export interface TesseractModule {
    FS: {
      writeFile(path: string, bytes: Uint8Array, options?: { canOwn: boolean }): void;
      unlink(path: string): void;
    };
    TessBaseAPI: new () => TessBaseApi;
    destroy(api: TessBaseApi): void;
  }

  export default function createModule(options: {
    wasmBinary: Uint8Array;
    printErr: (message: string) => void;
  }): Promise<TesseractModule>;
}
