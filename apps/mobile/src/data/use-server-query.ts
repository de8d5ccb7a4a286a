import { skipToken, type UseQueryResult, useQuery } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import type { Problem } from '@vtc/core/contract/problems';
import type { AnswerOf, RequestOf, Route } from '@vtc/core/contract/route';
import { useWorkspace } from '../session/contexts';
import type { Notes } from '../sync/notes';
import { valueOrThrow } from './problem-of';
import { SERVER_QUERIES } from './query-client';

const FOREVER = Number.POSITIVE_INFINITY;

function keptIn(notes: Notes): object {
  const { persisterFn } = createQueryPersister({
    maxAge: FOREVER,
    refetchOnRestore: 'always',
    storage: {
      getItem: (key) => notes.get<string>(key),
      setItem: notes.set,
      removeItem: (key) => notes.set(key, undefined),
    },
  });
  return { persister: persisterFn, meta: { keep: true }, gcTime: FOREVER, staleTime: 5_000 };
}

/**
 * Asks the server for what the mirror does not hold; a null request asks nothing. With `keep`, the
 * last answer is shown at once, offline and after a restart too: for small answers only.
 */
export function useServerQuery<R extends Route>(
  route: R,
  request: RequestOf<R> | null,
  { keep = false } = {},
): UseQueryResult<AnswerOf<R>, Problem> {
  const { session, device } = useWorkspace();
  return useQuery({
    queryKey: [SERVER_QUERIES, route.path, request],
    queryFn: request ? async () => valueOrThrow(await session.call(route, request)) : skipToken,
    ...(keep && keptIn(device.notes)),
  });
}
