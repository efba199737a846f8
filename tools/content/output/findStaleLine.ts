import { existsSync, readFileSync } from "node:fs";

import type { OutputFile } from "./renderOutput";

/** Returns the first 1-based line at which the file differs from `text`, or null when none does. */
export function findStaleLine({ targetPath, text }: OutputFile): number | null {
  if (!existsSync(targetPath)) return 1;
  // Git on Windows checks text files out with CRLF.
  const actualLines = readFileSync(targetPath, "utf8").split(/\r?\n/);
  const expectedLines = text.split("\n");
  const index = expectedLines.findIndex((line, lineIndex) => line !== actualLines[lineIndex]);
  if (index !== -1) return index + 1;
  return actualLines.length > expectedLines.length ? expectedLines.length : null;
}
