import {
  keepPreviousData,
  type UseInfiniteQueryResult,
  useInfiniteQuery,
} from '@tanstack/react-query';
import { useWorkspace } from '../session/contexts';
import type { Db } from '../sync/local-database';
import { LOCAL_QUERIES } from './query-client';

const PAGE_SIZE = 25;

/** A sorted select, before its `limit`. */
interface Pageable<Row> {
  limit(rows: number): { offset(rows: number): PromiseLike<Row[]> };
}

export type LocalList<Row> = UseInfiniteQueryResult<Row[]>;

const allRows = <Row>({ pages }: { pages: Row[][] }): Row[] => pages.flat();

/** Like `useLocalQuery`, for a list of any length: it reads only as far as the driver scrolls. */
export function useLocalList<Row>(
  key: unknown[],
  select: (db: Db) => Pageable<Row>,
): LocalList<Row> {
  const { db } = useWorkspace().device;
  return useInfiniteQuery({
    queryKey: [LOCAL_QUERIES, 'list', ...key],
    queryFn: async ({ pageParam }) => select(db).limit(PAGE_SIZE).offset(pageParam),
    initialPageParam: 0,
    getNextPageParam: (page, _, offset) => (page.length === PAGE_SIZE ? offset + PAGE_SIZE : null),
    select: allRows<Row>,
    staleTime: Number.POSITIVE_INFINITY,
    gcTime: 0,
    placeholderData: keepPreviousData,
  });
}
