import { once } from "node:events";
import { createServer } from "node:http";
import type { AddressInfo } from "node:net";
import { getRequestListener } from "@hono/node-server";
import { createHttpTerminator } from "http-terminator";
import { pino } from "pino";
import type { Config } from "./config.ts";
import { createDatabasePool } from "./database/connection.ts";
import { createApp } from "./http/createApp.ts";

// Longer than the usual 60 s of a load balancer, which must be the side that closes an idle socket.
const KEEP_ALIVE_TIMEOUT_MS = 75_000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

export type RunningServer = { port: number; stop: () => Promise<void> };

export async function startServer(config: Config): Promise<RunningServer> {
  const logger = pino({ level: config.logLevel });
  const database = createDatabasePool(config.databaseUrl, logger);
  const app = createApp({ database, logger, audioCacheByteLimit: config.audioCacheByteLimit });

  const handleRequest = getRequestListener(app.fetch);
  const server = createServer(
    { keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS },
    (request, response) => void handleRequest(request, response),
  );
  // server.close() alone destroys a socket whose response has ended but is still being sent.
  const terminator = createHttpTerminator({
    server,
    gracefulTerminationTimeout: SHUTDOWN_TIMEOUT_MS,
  });

  await once(server.listen(config.port), "listening");
  const { port } = server.address() as AddressInfo;
  logger.info({ port }, "Server started");

  async function stopServer() {
    logger.info("Server stopping");
    await terminator.terminate();
    await database.$client.end();
    logger.info("Server stopped");
  }

  return { port, stop: stopServer };
}
