import { copyFileSync, mkdirSync, renameSync, rmSync } from "node:fs";
import path from "node:path";

import type { StagedFile } from "../audio/types";

/**
 * Copies every file beside its target before it renames any. The steps that can fail (a full disk,
 * a read-only directory) thus come before the first change, also across file systems.
 */
export function replaceFiles(stagedFiles: StagedFile[], obsoletePaths: string[]): void {
  const copies: { temporaryPath: string; targetPath: string }[] = [];
  try {
    for (const { stagedPath, targetPath } of stagedFiles) {
      mkdirSync(path.dirname(targetPath), { recursive: true });
      const temporaryPath = `${targetPath}.tmp`;
      copies.push({ temporaryPath, targetPath });
      copyFileSync(stagedPath, temporaryPath);
    }
    for (const { temporaryPath, targetPath } of copies) renameSync(temporaryPath, targetPath);
  } finally {
    for (const { temporaryPath } of copies) rmSync(temporaryPath, { force: true });
  }
  for (const obsoletePath of obsoletePaths) rmSync(obsoletePath, { force: true });
}
