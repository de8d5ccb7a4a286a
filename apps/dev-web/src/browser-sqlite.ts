import { openExpoSqlite } from '@vtc/mobile/src/adapters/expo-sqlite';
import type { Sqlite } from '@vtc/mobile/src/ports/sqlite';

/**
 * Only one tab runs the app, so SQLite can keep its file lock. It then skips the file checks that
 * precede each query, which are slow on the browser's file system.
 */
export async function openBrowserSqlite(name: string): Promise<Sqlite> {
  const sqlite = await openExpoSqlite(name);
  await sqlite.query('pragma locking_mode = exclusive', []);
  return sqlite;
}
