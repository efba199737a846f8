import { createHash } from "node:crypto";
import { createReadStream, existsSync } from "node:fs";

const SHORT_DIGEST_LENGTH = 16;

export function hashValue(value: unknown): string {
  const digest = createHash("sha256").update(JSON.stringify(value)).digest("hex");
  return digest.slice(0, SHORT_DIGEST_LENGTH);
}

export async function hashFile(filePath: string): Promise<string> {
  const hash = createHash("sha256");
  for await (const chunk of createReadStream(filePath)) hash.update(chunk);
  return hash.digest("hex");
}

export async function hasDigest(filePath: string, sha256: string): Promise<boolean> {
  return existsSync(filePath) && (await hashFile(filePath)) === sha256;
}
