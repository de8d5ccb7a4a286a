import { skipToken, type UseQueryResult, useQuery } from '@tanstack/react-query';
import type { Problem } from '@vtc/core/contract/problems';
import type { AnswerOf, RequestOf, Route } from '@vtc/core/contract/route';
import { useWorkspace } from '../session/contexts';
import { keptIn } from './kept-answers';
import { valueOrThrow } from './problem-of';
import { SERVER_QUERIES } from './query-client';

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
    ...(keep ? keptIn(device.notes) : { gcTime: 5 * 60_000 }),
  });
}
