import { hasLetters } from '../../domain/direction';
import type { ReportedBlock } from '../../workflows/export/exportDocument';

/** The most serious first. */
const EXCEPTION_OUTCOMES = ['overflowed', 'untranslated', 'scaled'] as const;

/** A boolean, or a number or date whose format adds one word, such as `3-Jan-24` or `5 PM`. */
const FORMATTED_VALUE_PATTERN = /^(TRUE|FALSE|(?=.*\d)\P{L}*\p{L}+\P{L}*)$/u;

export type ExportException = ReportedBlock & {
  outcome: (typeof EXCEPTION_OUTCOMES)[number] | 'kept';
};

/** Returns the blocks that could not be written as they were meant, the most serious first. */
export function listExceptions(report: ReportedBlock[]): ExportException[] {
  return EXCEPTION_OUTCOMES.flatMap((outcome) =>
    report
      .filter((block) => block.outcome === outcome)
      .sort((first, second) => (first.scale ?? 1) - (second.scale ?? 1))
      .map((block) => ({ ...block, outcome })),
  );
}

/** Returns each text of a workbook that stays in the source language for its formulas, once. */
export function listKeptCells(report: ReportedBlock[]): ExportException[] {
  const blocksByText = new Map<string, ExportException>();
  for (const block of report) {
    const { text, isTranslatable } = block;
    if (isTranslatable || blocksByText.has(text)) continue;
    if (hasLetters(text) && !FORMATTED_VALUE_PATTERN.test(text))
      blocksByText.set(text, { ...block, outcome: 'kept' });
  }
  return [...blocksByText.values()];
}
