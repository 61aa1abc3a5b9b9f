import type { ReactNode } from 'react';
import { usePagedItems } from '@/hooks/usePagedItems';
import { ListCard } from './ListCard';
import { TextButton } from './TextButton';

interface PagedListCardProps<Item> {
  items: readonly Item[];
  /** Returns a row with a `key`. */
  renderRow: (item: Item, index: number) => ReactNode;
  showMoreLabel?: string;
}

/** A `ListCard` for a list that can grow long. It shows one more page at each request. */
export function PagedListCard<Item>({
  items,
  renderRow,
  showMoreLabel = 'Show more',
}: PagedListCardProps<Item>): ReactNode {
  const { visibleItems, hasMore, showMore } = usePagedItems(items);
  return (
    <ListCard>
      {visibleItems.map(renderRow)}
      {hasMore && <TextButton isCentered label={showMoreLabel} onPress={showMore} />}
    </ListCard>
  );
}
