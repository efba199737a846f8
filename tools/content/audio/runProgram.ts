import { execFile } from "node:child_process";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";
import { promisify } from "node:util";

const MAX_OUTPUT_BYTE_LENGTH = 64 * 1024 * 1024;

export class MissingProgramError extends Error {}

/** Runs a program without a shell and returns its standard output. */
export async function runProgram(program: string, args: string[]): Promise<string> {
  try {
    return (await promisify(execFile)(program, args, { maxBuffer: MAX_OUTPUT_BYTE_LENGTH })).stdout;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code === "ENOENT") {
      throw new MissingProgramError(
        `program "${program}" is not on PATH; docs/importing.md lists the packages to install`,
      );
    }
    throw error;
  }
}

export async function withTemporaryDirectory<T>(
  callback: (directory: string) => Promise<T>,
): Promise<T> {
  const directory = await mkdtemp(path.join(tmpdir(), "oriole-audio-"));
  try {
    return await callback(directory);
  } finally {
    await rm(directory, { recursive: true, force: true });
  }
}
