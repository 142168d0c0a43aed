import type { BlockKind, BlockStyle, Figure, TableRef } from '../../src/domain/blocks';
import type { PageInfo, SourceTranslation } from '../../src/domain/engine/documentApi';
import type { BlockReport } from '../../src/domain/exports';
import type { Box } from '../../src/domain/geometry';
import type { LanguageCode } from '../../src/domain/languages';
import type { RichText } from '../../src/domain/richText';
import type { EngineRuntime } from '../runtime';

export type Outcome = Pick<BlockReport, 'outcome' | 'scale'>;

export interface WriteOptions {
  targetLanguage: LanguageCode;
  content: SourceTranslation['content'];
}

/** One paragraph, cell or label. It becomes one block. */
export interface TextUnit {
  partName: string;
  readonly richText: RichText;
  kind: BlockKind;
  style: BlockStyle;
  tableRef?: TableRef;
  bbox?: Box;
  /** Absent for text that must stay as it is. Edits the tree of `partName`. */
  writeTranslation?(translation: RichText, options: WriteOptions): void;
  /** The same text elsewhere in the file, which takes the same translation. */
  duplicates?: TextUnit[];
}

/** A unit's anchor is its index in `units`. */
export interface OfficePage extends PageInfo {
  units: TextUnit[];
  figures: Figure[];
}

export interface WriteResult extends WriteOptions {
  runtime: EngineRuntime;
  isStrict: boolean;
  /** Pages that have at least one translated unit. */
  translatedPages: Set<OfficePage>;
  /** Each translated unit's outcome, which `finishTranslation` may revise. Duplicates share it. */
  outcomes: Map<TextUnit, Outcome>;
}

/** The text of a package. Reading it twice yields the same pages and units. */
export interface OfficeContent {
  pages: OfficePage[];
  hasTrackedChanges?: boolean;
  sheetCount?: number;
  /** Makes the edits that concern more than one unit, after all units are written. */
  finishTranslation(result: WriteResult): Promise<void>;
}
