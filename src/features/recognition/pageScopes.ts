import type { PageRecord } from '../../storage/schema/documents';

export type RecognitionMethod = 'device' | 'cloud';

export type PageScope = 'page' | 'unreadable' | 'all' | 'remaining';

export type ScopePage = Pick<PageRecord, 'id' | 'index' | 'recognitionStatus'>;

export interface PageSources<Page extends ScopePage> {
  pages: Page[];
  /** Pages with a text layer of their own, which is better than any OCR. */
  nativePageIds: string[];
  cloudPageIds: string[];
}

export interface ScopeOption<Page> {
  scope: PageScope;
  pages: Page[];
}

function isUnreadable({ recognitionStatus }: ScopePage): boolean {
  return recognitionStatus === 'unreadable' || recognitionStatus === 'failed';
}

function joinIds(pages: ScopePage[]): string {
  return pages.map(({ id }) => id).join();
}

/** Returns the distinct sets of pages that the user can choose from, the likeliest first. */
export function listScopeOptions<Page extends ScopePage>(
  { pages, nativePageIds, cloudPageIds }: PageSources<Page>,
  currentPageIndex: number | null,
): ScopeOption<Page>[] {
  const scannedPages = pages.filter(({ id }) => !nativePageIds.includes(id));
  const allPages = scannedPages.length > 0 ? scannedPages : pages;
  const currentPages = pages.filter(({ index }) => index === currentPageIndex);
  const partialOptions: ScopeOption<Page>[] = [
    { scope: 'page', pages: currentPages.filter(isUnreadable) },
    { scope: 'unreadable', pages: allPages.filter(isUnreadable) },
    { scope: 'remaining', pages: allPages.filter(({ id }) => !cloudPageIds.includes(id)) },
  ];
  const options: ScopeOption<Page>[] = [
    ...partialOptions.filter((option) => joinIds(option.pages) !== joinIds(allPages)),
    { scope: 'all', pages: allPages },
    { scope: 'page', pages: currentPages },
  ];
  const keys = options.map((option) => joinIds(option.pages));
  return options.filter(
    (option, index) => option.pages.length > 0 && keys.indexOf(keys[index]) === index,
  );
}
