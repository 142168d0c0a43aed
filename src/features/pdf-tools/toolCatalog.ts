import type { IconName } from '../../design/icons';

export const TOOL_ICONS = {
  merge: 'merge',
  split: 'split',
  reorder: 'reorder',
  rotate: 'rotate',
  extract: 'extract',
  delete: 'delete',
  sign: 'signature',
  watermark: 'watermark',
  compress: 'compress',
  search: 'search',
  imagesToPdf: 'filePdf',
  pdfToImages: 'photos',
} satisfies Record<string, IconName>;

export type ToolName = keyof typeof TOOL_ICONS;

export const TOOL_GROUPS = [
  { name: 'pagesGroup', tools: ['merge', 'split', 'reorder', 'rotate', 'extract', 'delete'] },
  { name: 'documentGroup', tools: ['sign', 'watermark', 'compress', 'search'] },
  { name: 'convertGroup', tools: ['imagesToPdf', 'pdfToImages'] },
] as const;

export function isToolName(name: string): name is ToolName {
  return Object.keys(TOOL_ICONS).includes(name);
}
