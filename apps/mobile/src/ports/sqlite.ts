export interface Sqlite {
  /** Runs one statement. Each row is the array of its columns' values. */
  query(sql: string, params: (string | number | null)[]): Promise<unknown[][]>;
  /** Closes the database and deletes its file. */
  erase(): Promise<void>;
}

export type OpenSqlite = (name: string) => Promise<Sqlite>;
