import { spawnSync, type SpawnSyncOptions } from "node:child_process";
import path from "node:path";

export const ROOT_DIRECTORY = path.resolve(__dirname, "../..");
export const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, "dev");

/** A command that fails has already printed its own message, so nothing is added to it. */
export function runOrExit(command: string, options: SpawnSyncOptions = {}): void {
  const { status } = spawnSync(command, {
    cwd: ROOT_DIRECTORY,
    shell: true,
    stdio: "inherit",
    ...options,
  });
  if (status !== 0) process.exit(status ?? 1);
}
