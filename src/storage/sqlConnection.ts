import { openDatabaseAsync, type SQLiteBindValue } from "expo-sqlite";

const DATABASE_NAME = "oriole.db";

export type SqlConnection = {
  /** Runs one statement and returns its rows as arrays of column values. */
  execute: (sql: string, parameters: SQLiteBindValue[]) => Promise<unknown[][]>;
  close: () => Promise<void>;
};

export async function openSqlConnection(): Promise<SqlConnection> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  return {
    async execute(sql, parameters) {
      const statement = await connection.prepareAsync(sql);
      try {
        const result =
          await statement.executeForRawResultAsync<Record<string, unknown>>(parameters);
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => connection.closeAsync(),
  };
}
