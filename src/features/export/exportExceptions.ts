import type { ReportedBlock } from '../../workflows/export/exportDocument';

/** The most serious first. */
const EXCEPTION_OUTCOMES = ['overflowed', 'untranslated', 'scaled'] as const;

export type ExportException = ReportedBlock & { outcome: (typeof EXCEPTION_OUTCOMES)[number] };

/** Returns the blocks that could not be written as they were meant, the most serious first. */
export function listExceptions(report: ReportedBlock[]): ExportException[] {
  return EXCEPTION_OUTCOMES.flatMap((outcome) =>
    report
      .filter((block) => block.outcome === outcome)
      .sort((first, second) => (first.scale ?? 1) - (second.scale ?? 1))
      .map((block) => ({ ...block, outcome })),
  );
}
