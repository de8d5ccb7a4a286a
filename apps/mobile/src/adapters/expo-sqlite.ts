import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import type { Sqlite } from '../ports/sqlite';

// Each commit still reaches the disk. The cache, of 32 MB, holds the indexes of ten years' work.
const SETTINGS = 'pragma journal_mode = wal; pragma synchronous = full; pragma cache_size = -32000';

/** A statement with more values holds a list, whose length will seldom come again. */
const MOST_VALUES_TO_KEEP = 20;

export async function openExpoSqlite(name: string): Promise<Sqlite> {
  const database = await openDatabaseAsync(name);
  await database.execAsync(SETTINGS);
  const prepared = new Map<string, SQLiteStatement>();

  return {
    async query(sql, params) {
      const statement = prepared.get(sql) ?? (await database.prepareAsync(sql));
      prepared.delete(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        const rows = await result.getAllAsync();
        if (params.length <= MOST_VALUES_TO_KEEP) prepared.set(sql, statement);
        return rows;
      } finally {
        if (!prepared.has(sql)) await statement.finalizeAsync();
      }
    },
    async erase() {
      for (const statement of prepared.values()) await statement.finalizeAsync();
      await database.closeAsync();
      await deleteDatabaseAsync(name);
    },
  };
}
