import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import pg from "pg";
import type { Logger } from "pino";

// Their sum stays below the app's 30 s download timeout, so the app receives the 503.
const CONNECTION_TIMEOUT_MS = 5_000;
const QUERY_TIMEOUT_MS = 10_000;

export type Database = NodePgDatabase;

/** Connects on demand, so the server starts without the database and reconnects after an outage. */
export function createDatabasePool(databaseUrl: string, logger: Logger) {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
  });
  // Without a listener, the error of an idle connection terminates the process.
  pool.on("error", (error) => logger.warn({ reason: error.message }, "Database connection lost"));
  return drizzle(pool);
}

/** Runs `operation` on one connection that has no query timeout, and then closes it. */
export async function runWithDatabase<Result>(
  databaseUrl: string,
  operation: (database: Database) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // A lost connection also rejects the pending query, which reports it to the caller.
  client.on("error", () => {});
  try {
    await client.connect();
  } catch (cause) {
    throw new Error(
      `Cannot connect to PostgreSQL at ${client.host}:${client.port} as user "${client.user}". ` +
        "Start PostgreSQL, or set DATABASE_URL in the environment or in server/.env " +
        "(server/.env.example shows the format).",
      { cause },
    );
  }
  try {
    return await operation(drizzle(client));
  } finally {
    await client.end();
  }
}
