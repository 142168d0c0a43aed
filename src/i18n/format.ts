import i18next, { t } from 'i18next';

import type { SourceKind } from '../domain/documents';
import { BYTES_PER_MEGABYTE } from '../domain/limits';

const BYTES_PER_KILOBYTE = 1024;
const DATE_FORMAT = { day: 'numeric', month: 'short', year: 'numeric' } as const;
const TIME_FORMAT = { hour: 'numeric', minute: '2-digit' } as const;

export function formatNumber(value: number): string {
  return value.toLocaleString(i18next.language);
}

export function formatFileSize(sizeBytes: number): string {
  if (sizeBytes < BYTES_PER_MEGABYTE)
    return t('common.kilobytes', { size: Math.ceil(sizeBytes / BYTES_PER_KILOBYTE) });
  return t('common.megabytes', { size: Math.round((sizeBytes / BYTES_PER_MEGABYTE) * 10) / 10 });
}

/** Counts in the unit of the format: pages, sheets or slides. */
export function formatPageCount(count: number, sourceKind: SourceKind): string {
  if (sourceKind === 'xlsx') return t('common.sheetCount', { count });
  if (sourceKind === 'pptx') return t('common.slideCount', { count });
  return t('common.pageCount', { count });
}

/** "3 pages · 1.2 MB". */
export function formatDocumentDetails(document: {
  pageCount: number;
  sourceKind: SourceKind;
  sizeBytes: number;
}): string {
  return `${formatPageCount(document.pageCount, document.sourceKind)} · ${formatFileSize(document.sizeBytes)}`;
}

export function formatDate(isoDate: string): string {
  return new Date(isoDate).toLocaleDateString(i18next.language, DATE_FORMAT);
}

export function formatDateTime(isoDate: string): string {
  return new Date(isoDate).toLocaleString(i18next.language, { ...DATE_FORMAT, ...TIME_FORMAT });
}

/** "Today, 09:41", "Yesterday", "6 Jan", or the date with its year. */
export function formatRecentDate(isoDate: string, now: Date = new Date()): string {
  const date = new Date(isoDate);
  if (date.toDateString() === now.toDateString()) {
    return t('common.todayAt', {
      time: date.toLocaleTimeString(i18next.language, TIME_FORMAT),
    });
  }
  const yesterday = new Date(now.getFullYear(), now.getMonth(), now.getDate() - 1);
  if (date.toDateString() === yesterday.toDateString()) return t('common.yesterday');
  if (date.getFullYear() !== now.getFullYear()) return formatDate(isoDate);
  return date.toLocaleDateString(i18next.language, { day: 'numeric', month: 'short' });
}
