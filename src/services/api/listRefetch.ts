import type { InfiniteData } from '@reduxjs/toolkit/query';
import takeRightWhile from 'lodash-es/takeRightWhile';
import type { Page } from './api';

/** RTK Query refetches every loaded page in turn. Beyond this many, the loaded pages are reused. */
export const MAX_REFETCHED_PAGE_COUNT = 3;

export type ListPage = Page<{ id: string }>;

/** All requests of one refetch share a signal. */
const fetchedPagesBySignal = new WeakMap<AbortSignal, ListPage[]>();

export function isPagedData(data: unknown): data is InfiniteData<ListPage, unknown> {
  return typeof data === 'object' && data !== null && 'pages' in data && 'pageParams' in data;
}

export function recordFetchedPage(signal: AbortSignal, page: ListPage): void {
  fetchedPagesBySignal.set(signal, [...(fetchedPagesBySignal.get(signal) ?? []), page]);
}

/** Returns the next page of a refetch from `loadedPages`, or undefined if it has to be requested. */
export function findReusablePage(signal: AbortSignal, loadedPages: ListPage[]): ListPage | undefined {
  const fetchedPages = fetchedPagesBySignal.get(signal) ?? [];
  const pageIndex = fetchedPages.length;
  const loadedPage = loadedPages[pageIndex];
  if (pageIndex < MAX_REFETCHED_PAGE_COUNT || !loadedPage) {
    return undefined;
  }
  const fetchedIds = new Set(fetchedPages.flatMap(page => page.items.map(item => item.id)));
  const isNotFetched = (item: { id: string }) => !fetchedIds.has(item.id);
  // New items push the last ones out of the requested pages.
  const displacedItems = takeRightWhile(
    loadedPages.slice(0, pageIndex).flatMap(page => page.items),
    isNotFetched,
  );
  return { ...loadedPage, items: [...displacedItems, ...loadedPage.items.filter(isNotFetched)] };
}
