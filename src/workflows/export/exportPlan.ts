import { hasFixedLayout, type SourceKind } from '../../domain/documents';
import type { ExportContent, ExportFormat } from '../../domain/exports';

export interface ExportOptions {
  documentId: string;
  format: ExportFormat;
  content: ExportContent;
  /** Null only for `original` content. */
  translationId: string | null;
  /** Has the server lay out an Office file. It applies only where `offersExactLayout` is true. */
  usesExactLayout: boolean;
}

/** `kept` is the source's own layout, `positioned` keeps block positions, `rebuilt` neither. */
export type LayoutFidelity = 'kept' | 'positioned' | 'rebuilt';

type PageFormat = Extract<ExportFormat, 'pdf' | 'image-pdf' | 'jpg' | 'png'>;

type OfficeKind = Extract<SourceKind, 'docx' | 'xlsx' | 'pptx'>;

/** Returns true for the formats that are made from the pages of a PDF. */
export function isPageFormat(format: ExportFormat): format is PageFormat {
  return format === 'pdf' || format === 'image-pdf' || isImageFormat(format);
}

export function isImageFormat(format: ExportFormat): format is 'jpg' | 'png' {
  return format === 'jpg' || format === 'png';
}

export function isOfficeKind(sourceKind: SourceKind): sourceKind is OfficeKind {
  return sourceKind === 'docx' || sourceKind === 'xlsx' || sourceKind === 'pptx';
}

/** Returns the format that keeps the most of a document of `sourceKind`. */
export function getSourceFormat(sourceKind: SourceKind): ExportFormat {
  return sourceKind === 'scan' || sourceKind === 'image' ? 'pdf' : sourceKind;
}

export function offersExactLayout(sourceKind: SourceKind, format: ExportFormat): boolean {
  return isOfficeKind(sourceKind) && isPageFormat(format);
}

export function getLayoutFidelity(
  sourceKind: SourceKind,
  { format, usesExactLayout }: Pick<ExportOptions, 'format' | 'usesExactLayout'>,
): LayoutFidelity {
  if (format === sourceKind) return 'kept';
  if (hasFixedLayout(sourceKind) && isPageFormat(format)) return 'kept';
  if (hasFixedLayout(sourceKind) && format === 'pptx') return 'positioned';
  return usesExactLayout && offersExactLayout(sourceKind, format) ? 'kept' : 'rebuilt';
}
