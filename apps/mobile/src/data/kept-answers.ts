import type { QueryClient } from '@tanstack/react-query';
import { experimental_createQueryPersister as createQueryPersister } from '@tanstack/react-query-persist-client';
import type { Notes } from '../sync/notes';
import { SERVER_QUERIES } from './query-client';

const FOREVER = Number.POSITIVE_INFINITY;

function persisterOn(notes: Notes): ReturnType<typeof createQueryPersister> {
  return createQueryPersister({
    maxAge: FOREVER,
    storage: {
      getItem: (key) => notes.get<string>(key),
      setItem: notes.set,
      removeItem: (key) => notes.set(key, undefined),
      entries: () => notes.entries<string>(),
    },
  });
}

/** The options of a query whose last answer is saved on the phone. */
export function keptIn(notes: Notes): object {
  return { persister: persisterOn(notes).persisterFn, meta: { keep: true }, staleTime: 5_000 };
}

/** Brings those answers back before the first screen, however old, and marks them for refetch. */
export async function restoreKeptAnswers(queryClient: QueryClient, notes: Notes): Promise<void> {
  queryClient.setQueryDefaults([SERVER_QUERIES], { gcTime: FOREVER });
  await persisterOn(notes).restoreQueries(queryClient);
  await queryClient.invalidateQueries({ queryKey: [SERVER_QUERIES] });
}
