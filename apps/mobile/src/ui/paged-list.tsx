import type { ReactNode } from 'react';
import type { LocalList } from '../data/use-local-list';
import { List, type ListProps } from './list';
import { Loaded } from './loaded';

interface PagedListProps<Item> extends Omit<ListProps<Item>, 'items' | 'onEndReached'> {
  list: LocalList<Item>;
}

/** A `List` that reads more rows as the driver scrolls. */
export function PagedList<Item>({ list, ...props }: PagedListProps<Item>): ReactNode {
  const readMore = (): void => {
    if (list.hasNextPage) void list.fetchNextPage({ cancelRefetch: false });
  };
  return (
    <Loaded query={list}>
      {(items) => <List {...props} items={items} onEndReached={readMore} />}
    </Loaded>
  );
}
