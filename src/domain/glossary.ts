import { z } from 'zod';

import { AppError } from './errors';
import { normalizeForSearch } from './search';
import type { GlossaryEntry } from './translations';

/** The limits of the server's `TranslationRequest.glossary`. */
export const MAX_GLOSSARY_ENTRY_COUNT = 500;
export const MAX_TERM_LENGTH = 500;

export const MAX_GLOSSARY_NAME_LENGTH = 80;

/** Composes accents and collapses white space, so that a term compares equal however it was typed. */
export function normalizeTerm(text: string): string {
  return text.normalize('NFC').replace(/\s+/g, ' ').trim();
}

export const termSchema = z.string().overwrite(normalizeTerm).min(1).max(MAX_TERM_LENGTH);

export const glossaryNameSchema = termSchema.max(MAX_GLOSSARY_NAME_LENGTH);

export function createEntryLimitError(reason: string): AppError {
  return new AppError('glossary_too_large', reason, { limit: MAX_GLOSSARY_ENTRY_COUNT });
}

/** A repeated source term keeps its first index and takes its last translation. */
export function removeRepeatedTerms(entries: GlossaryEntry[]): GlossaryEntry[] {
  return [...new Map(entries.map((entry) => [entry.source, entry])).values()];
}

export function swapColumns(entries: GlossaryEntry[]): GlossaryEntry[] {
  return entries.map(({ source, target }) => ({ source: target, target: source }));
}

export function assertEntryCount(entryCount: number): void {
  if (entryCount <= MAX_GLOSSARY_ENTRY_COUNT) return;
  throw createEntryLimitError(`entryCount=${entryCount} exceeds limit=${MAX_GLOSSARY_ENTRY_COUNT}`);
}

/** Adds `newEntries`. One whose source term exists replaces that entry at its index. */
export function mergeEntries(
  entries: GlossaryEntry[],
  newEntries: GlossaryEntry[],
): GlossaryEntry[] {
  const mergedEntries = removeRepeatedTerms([...entries, ...newEntries]);
  assertEntryCount(mergedEntries.length);
  return mergedEntries;
}

export function filterEntries(entries: GlossaryEntry[], query: string): GlossaryEntry[] {
  const searchText = normalizeForSearch(query).trim();
  if (!searchText) return entries;
  return entries.filter(({ source, target }) =>
    [source, target].some((term) => normalizeForSearch(term).includes(searchText)),
  );
}

export function sortEntries(entries: GlossaryEntry[]): GlossaryEntry[] {
  const collator = new Intl.Collator(undefined, { numeric: true });
  return [...entries].sort((first, second) => collator.compare(first.source, second.source));
}
