import { spawn } from "node:child_process";
import path from "node:path";
import { createInterface } from "node:readline";
import packageJson from "../package.json" with { type: "json" };

/** Runs the `start` script without npm and a shell, on a free port, and resolves once it listens. */
export async function startServerProcess(databaseUrl: string) {
  const [, ...nodeArguments] = packageJson.scripts.start.split(" ");
  const child = spawn(process.execPath, nodeArguments, {
    cwd: path.resolve(import.meta.dirname, ".."),
    env: { ...process.env, DATABASE_URL: databaseUrl, PORT: "0", LOG_LEVEL: "info" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const logReader = createInterface(child.stdout);
  const logLines = logReader[Symbol.asyncIterator]();

  async function readLogRecord() {
    const line = await logLines.next();
    if (line.done) throw new Error("The server exited before it wrote the expected log record");
    return JSON.parse(line.value) as Record<string, unknown>;
  }

  function discardLog() {
    logReader.close();
    child.stdout.resume();
  }

  const { port } = await readLogRecord();
  return { child, origin: `http://127.0.0.1:${Number(port)}`, readLogRecord, discardLog };
}
