import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';
import type { Sqlite } from '../ports/sqlite';

export async function openExpoSqlite(name: string): Promise<Sqlite> {
  const database = await openDatabaseAsync(name);
  return {
    async query(sql, params) {
      const statement = await database.prepareAsync(sql);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, unknown>>(params);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    async erase() {
      await database.closeAsync();
      await deleteDatabaseAsync(name);
    },
  };
}
