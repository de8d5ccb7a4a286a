import type { UseQueryResult } from '@tanstack/react-query';

/** Hides the answer left from an earlier visit, for one that goes stale, such as a signed link. */
export function freshOnly<Value, Fault>(
  query: UseQueryResult<Value, Fault>,
): Pick<UseQueryResult<Value, Fault>, 'data' | 'error' | 'refetch'> {
  const { data, error, refetch, isFetchedAfterMount, isSuccess } = query;
  return { error, refetch, data: isFetchedAfterMount && isSuccess ? data : undefined };
}
