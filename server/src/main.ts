import { runCommand, waitForShutdownSignal } from "./commands/commandLine.ts";
import { loadConfig } from "./config.ts";
import { startServer } from "./startServer.ts";

await runCommand(async () => {
  const shutdownSignal = waitForShutdownSignal();
  const server = await startServer(loadConfig());
  await shutdownSignal;
  await server.stop();
});
