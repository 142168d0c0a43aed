import type { IconName } from '../../design/icons';
import type { ExportFormat } from '../../domain/exports';

export const FORMAT_ICONS: Record<ExportFormat, IconName> = {
  pdf: 'filePdf',
  'image-pdf': 'filePdf',
  docx: 'fileWord',
  xlsx: 'fileExcel',
  pptx: 'filePowerPoint',
  txt: 'file',
  rtf: 'text',
  html: 'fileCode',
  jpg: 'fileImage',
  png: 'fileImage',
};
