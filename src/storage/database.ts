import { drizzle, type SqliteRemoteResult } from "drizzle-orm/sqlite-proxy";
import type { BaseSQLiteDatabase } from "drizzle-orm/sqlite-core";
import PQueue from "p-queue";

import type * as schema from "./schema";
import type { SqlConnection } from "./sqlConnection";

export type TableName = keyof typeof schema;
export type QueryBuilder = BaseSQLiteDatabase<"async", SqliteRemoteResult>;
type ChangeListener = (tableNames: TableName[]) => void;

export type Database = {
  read: <Result>(runQueries: (db: QueryBuilder) => Promise<Result>) => Promise<Result>;
  /** Runs one transaction, then tells subscribers that `tableNames` changed. */
  write: <Result>(
    tableNames: TableName[],
    runQueries: (db: QueryBuilder) => Promise<Result>,
  ) => Promise<Result>;
  subscribe: (listener: ChangeListener) => () => void;
};

export function createDatabase(connection: SqlConnection): Database {
  const db = drizzle(
    async (sql, parameters, method) => {
      const rows = await connection.execute(sql, parameters);
      // For `get`, the driver expects the row itself, and undefined when there is none.
      return { rows: method === "get" ? (rows[0] as unknown[]) : rows };
    },
    // The driver reads `casing` only from its third parameter; the second is a batch callback.
    undefined,
    { casing: "snake_case" },
  );
  // There is one connection, so an unqueued query would join whichever transaction is open.
  const queue = new PQueue({ concurrency: 1 });
  const listeners = new Set<ChangeListener>();

  return {
    read: (runQueries) => queue.add(() => runQueries(db)),
    async write(tableNames, runQueries) {
      const result = await queue.add(() => db.transaction(runQueries));
      listeners.forEach((listener) => listener(tableNames));
      return result;
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
