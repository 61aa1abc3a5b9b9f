import { useState } from 'react';

interface PagedItems<Item> {
  visibleItems: Item[];
  hasMore: boolean;
  showMore: () => void;
}

const DEFAULT_PAGE_SIZE = 20;

/** Caps a list that is not virtualised. Each call of `showMore` adds `pageSize` items. */
export function usePagedItems<Item>(
  items: readonly Item[],
  pageSize = DEFAULT_PAGE_SIZE,
): PagedItems<Item> {
  const [visibleCount, setVisibleCount] = useState(pageSize);
  return {
    visibleItems: items.slice(0, visibleCount),
    hasMore: items.length > visibleCount,
    showMore: () => setVisibleCount(visibleCount + pageSize),
  };
}
