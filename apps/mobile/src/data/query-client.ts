import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister';
import { type DefaultOptions, QueryClient } from '@tanstack/react-query';
import { persistQueryClient } from '@tanstack/react-query-persist-client';
import type { Notes } from '../sync/notes';

export const LOCAL_QUERIES = 'local';
export const SERVER_QUERIES = 'server';

// By default TanStack Query pauses with no network, which would freeze screens that need none.
export const QUERY_DEFAULTS: DefaultOptions = {
  queries: { networkMode: 'always', retry: false, refetchOnWindowFocus: false },
  mutations: { networkMode: 'always' },
};

/** Server answers marked `keep` come back after a restart, however old and whatever failed since. */
export async function createQueryClient(notes: Notes): Promise<QueryClient> {
  const queryClient = new QueryClient({ defaultOptions: QUERY_DEFAULTS });
  const [, restored] = persistQueryClient({
    queryClient,
    maxAge: Number.POSITIVE_INFINITY,
    persister: createAsyncStoragePersister({
      storage: {
        getItem: (key) => notes.get<string>(key),
        setItem: notes.set,
        removeItem: (key) => notes.set(key, undefined),
      },
    }),
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) => meta?.keep === true && state.data !== undefined,
    },
    hydrateOptions: { defaultOptions: { queries: { gcTime: Number.POSITIVE_INFINITY } } },
  });
  await restored;
  return queryClient;
}
