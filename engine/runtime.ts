import type { Size } from '../src/domain/geometry';
import type { ImageFormat, RgbaImage } from '../src/domain/images';

export interface ImageCodec {
  /** Decodes JPEG, PNG, GIF or WebP, upright according to EXIF. Rejects with `damaged_file`. */
  decodeImage(bytes: Uint8Array): Promise<RgbaImage>;
  /** `quality` is from 0 to 1 and applies to JPEG, for which `image` must be opaque. */
  encodeImage(image: RgbaImage, format: ImageFormat, quality?: number): Promise<Uint8Array>;
  resizeImage(image: RgbaImage, size: Size): Promise<RgbaImage>;
}

/** What engine code needs from its host, which is a Web Worker or Node. */
export interface EngineRuntime {
  /** Loads a file listed in `build/assets`. The result is not cached. */
  loadAsset(name: string): Promise<Uint8Array>;
  imageCodec: ImageCodec;
}

export interface CallContext {
  /**
   * Reports a fraction from 0 to 1, which also restarts the caller's timeout. Awaiting it lets
   * other calls run, and rejects with `cancelled` once the caller has cancelled.
   */
  reportProgress(fraction: number): Promise<void>;
}

/** The implementation of a group of engine methods. */
export type Handlers<Api> = {
  [Method in keyof Api]: Api[Method] extends (parameters: infer Parameters) => infer Result
    ? (parameters: Parameters, context: CallContext) => Promise<Result>
    : never;
};

/** Wraps `create` so that it runs once for each runtime, and again only after a failure. */
export function cachePerRuntime<Value>(
  create: (runtime: EngineRuntime) => Promise<Value>,
): (runtime: EngineRuntime) => Promise<Value> {
  const cache = new WeakMap<EngineRuntime, Promise<Value>>();
  return (runtime) => {
    const cached = cache.get(runtime);
    if (cached) return cached;
    const created = create(runtime);
    cache.set(runtime, created);
    created.catch(() => cache.delete(runtime));
    return created;
  };
}
