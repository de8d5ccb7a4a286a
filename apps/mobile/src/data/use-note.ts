import { skipToken, useQuery } from '@tanstack/react-query';
import { useWorkspace } from '../session/contexts';

/** A choice that this phone remembers, such as the maps app. Null until it is made. */
export function useNote<Value>(key: string): [Value | null, (value: Value) => void] {
  const { device, queryClient } = useWorkspace();
  const queryKey = ['note', key];
  const { data = null } = useQuery<Value | null>({
    queryKey,
    queryFn: skipToken,
    initialData: device.notes.get<Value>(key) ?? null,
  });

  function remember(value: Value): void {
    queryClient.setQueryData(queryKey, value);
    void device.notes.set(key, value);
  }
  return [data, remember];
}
