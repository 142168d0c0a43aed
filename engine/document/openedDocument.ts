import type {
  DocumentInfo,
  ReadPage,
  RenderOptions,
  SourceTranslation,
} from '../../src/domain/engine/documentApi';
import type { WrittenFile } from '../../src/domain/exports';
import type { EncodedImage } from '../../src/domain/images';
import type { CallContext } from '../runtime';

/** A parsed file behind a handle. Each format implements the optional methods that apply to it. */
export interface OpenedDocument {
  info: DocumentInfo;
  /** The content of the file, decrypted. */
  bytes: Uint8Array;
  readPages?(pageIndexes: number[], context: CallContext): Promise<ReadPage[]>;
  renderPage?(options: RenderOptions): Promise<EncodedImage>;
  readFigure?(anchor: string): Promise<EncodedImage | null>;
  /** Leaves the opened document unchanged, so it can be called again. */
  writeTranslation?(translation: SourceTranslation, context: CallContext): Promise<WrittenFile>;
  close?(): void;
}
