export type TranslationMode = 'standard' | 'professional' | 'legal_business' | 'custom';

export type TranslationStatus = 'queued' | 'running' | 'done' | 'partial' | 'failed';

export interface GlossaryEntry {
  source: string;
  target: string;
}

/** A number or date that differs. `source` is empty for an added value, `target` for a missing one. */
export interface ValueWarning {
  type: 'number' | 'date';
  source: string;
  target: string;
  /** Offsets of the values in the source and translated text; null where the value is empty. */
  sourceStart: number | null;
  targetStart: number | null;
}
