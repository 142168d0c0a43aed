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

/** Returns the distinct sets of pages that the user can choose from, the likeliest first. */
export function listScopeOptions<Page extends ScopePage>(
  { pages, nativePageIds, cloudPageIds }: PageSources<Page>,
  currentPageIndex: number | null,
): ScopeOption<Page>[] {
  const scannedPages = pages.filter(({ id }) => !nativePageIds.includes(id));
  const allPages = scannedPages.length > 0 ? scannedPages : pages;
  const isUnreadable = ({ recognitionStatus }: Page): boolean =>
    recognitionStatus === 'unreadable' || recognitionStatus === 'failed';
  const partialOptions: ScopeOption<Page>[] = [
    { scope: 'page', pages: pages.filter(({ index }) => index === currentPageIndex) },
    { scope: 'unreadable', pages: allPages.filter(isUnreadable) },
    { scope: 'remaining', pages: allPages.filter(({ id }) => !cloudPageIds.includes(id)) },
  ];
  const getKey = (option: { pages: Page[] }): string => option.pages.map(({ id }) => id).join();
  const options = partialOptions.filter(
    (option, index) =>
      option.pages.length > 0 &&
      ![{ pages: allPages }, ...partialOptions.slice(0, index)]
        .map(getKey)
        .includes(getKey(option)),
  );
  return [...options, { scope: 'all', pages: allPages }];
}
