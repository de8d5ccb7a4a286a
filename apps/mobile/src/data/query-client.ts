import { QueryClient } from '@tanstack/react-query';

export const LOCAL_QUERIES = 'local';
export const SERVER_QUERIES = 'server';

export function createQueryClient(): QueryClient {
  return new QueryClient({
    // By default TanStack Query pauses with no network, which would freeze screens that need none.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
      mutations: { networkMode: 'always' },
    },
  });
}
