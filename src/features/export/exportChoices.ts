import { EXPORT_FORMATS, type ExportContent, type ExportFormat } from '../../domain/exports';
import type { TranslationSummary } from '../../storage/documentSummaryRepository';
import type { DocumentRecord } from '../../storage/schema/documents';
import {
  getSourceFormat,
  offersExactLayout,
  type ExportOptions,
} from '../../workflows/export/exportPlan';

/** What the user or the route has chosen. Whatever is absent takes its default. */
export interface ExportChoices {
  format?: ExportFormat;
  content?: ExportContent;
  translationId?: string;
  usesExactLayout?: boolean;
  fileName?: string;
}

export function parseFormat(value: string | undefined): ExportFormat | undefined {
  return EXPORT_FORMATS.find((format) => format === value);
}

/** `translations` are those that have text, the newest first. */
export function resolveOptions(
  document: DocumentRecord,
  translations: TranslationSummary[],
  choices: ExportChoices,
): ExportOptions {
  const translation =
    translations.find(({ id }) => id === choices.translationId) ?? translations.at(0);
  const prefersExactLayout = translation?.usesExactLayout ?? false;
  const format =
    choices.format ?? (prefersExactLayout ? 'pdf' : getSourceFormat(document.sourceKind));
  const content = translation ? (choices.content ?? 'translated') : 'original';
  return {
    documentId: document.id,
    format,
    content,
    translationId: translation && content !== 'original' ? translation.id : null,
    usesExactLayout:
      offersExactLayout(document.sourceKind, format) &&
      (choices.usesExactLayout ?? prefersExactLayout),
  };
}
