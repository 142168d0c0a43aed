import { expect, it } from 'vitest';

import type { RecognitionStatus } from '../../domain/documents';
import { listScopeOptions, type PageSources, type ScopePage } from './pageScopes';

function listOptions(
  statuses: RecognitionStatus[],
  sources: Partial<PageSources<ScopePage>>,
  currentPageIndex: number | null = null,
): string[] {
  const pages = statuses.map((recognitionStatus, index) => ({
    id: `${index}`,
    index,
    recognitionStatus,
  }));
  const options = listScopeOptions(
    { pages, nativePageIds: [], cloudPageIds: [], ...sources },
    currentPageIndex,
  );
  return options.map((option) => `${option.scope}:${option.pages.map(({ id }) => id).join('')}`);
}

it('offers the current page, the unreadable pages and all pages', () => {
  expect(listOptions(['done', 'unreadable', 'failed'], {}, 1)).toEqual([
    'page:1',
    'unreadable:12',
    'all:012',
  ]);
});

it('offers a current page that was read well after all pages', () => {
  expect(listOptions(['done', 'done'], {}, 1)).toEqual(['all:01', 'page:1']);
});

it('offers each set of pages once', () => {
  expect(listOptions(['unreadable'], {}, 0)).toEqual(['all:0']);
});

it('omits pages that have their own text', () => {
  expect(listOptions(['done', 'done'], { nativePageIds: ['0'] })).toEqual(['all:1']);
});

it('continues with the pages that the cloud has not read', () => {
  expect(listOptions(['done', 'done', 'done'], { cloudPageIds: ['0'] })).toEqual([
    'remaining:12',
    'all:012',
  ]);
});
