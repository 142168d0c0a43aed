export interface EngineAsset {
  /** The name that `loadAsset` takes. */
  name: string;
  /** Relative to the repository root. */
  sourcePath: string;
  /** True for a file that only the browser preview and tests need. */
  isPreviewOnly?: boolean;
}
