/** Callers who ask for the same key while its work is under way all get that work's outcome. */
export type ShareWork = <Value>(key: string, work: () => Promise<Value>) => Promise<Value>;

export function createWorkSharing(): ShareWork {
  const underWay = new Map<string, Promise<unknown>>();
  return (key, work) => {
    if (!underWay.has(key))
      underWay.set(
        key,
        work().finally(() => underWay.delete(key)),
      );
    return underWay.get(key) as ReturnType<typeof work>;
  };
}
