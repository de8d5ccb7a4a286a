import { eq } from 'drizzle-orm';
import type { Db } from './local-database';
import { notes } from './tables';

export const CURSOR = 'sync.cursor';

/** Read from memory, so that a screen has its draft or its remembered choice on first render. */
export interface Notes {
  get<Value>(key: string): Value | undefined;
  entries<Value>(): [string, Value][];
  /** Undefined removes the note. */
  set(key: string, value: unknown): Promise<void>;
}

export async function readNote<Value>(db: Db, key: string): Promise<Value | undefined> {
  const [note] = await db.select().from(notes).where(eq(notes.key, key));
  return note?.value as Value | undefined;
}

export async function writeNote(db: Db, key: string, value: unknown): Promise<void> {
  if (value === undefined) await db.delete(notes).where(eq(notes.key, key));
  else
    await db
      .insert(notes)
      .values({ key, value })
      .onConflictDoUpdate({ target: notes.key, set: { value } });
}

export async function loadNotes(db: Db): Promise<Notes> {
  const values = new Map((await db.select().from(notes)).map(({ key, value }) => [key, value]));
  return {
    get: <Value>(key: string) => values.get(key) as Value | undefined,
    entries: <Value>() => [...values] as [string, Value][],
    set(key, value) {
      values.set(key, value);
      return writeNote(db, key, value);
    },
  };
}
