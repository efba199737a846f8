import { execFileSync } from "node:child_process";
import { mkdtemp, readdir, readFile, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import path from "node:path";

import { uniq } from "es-toolkit";

import packageJson from "@/package.json";

const PACKAGE_DIRECTORY_PATTERN = /node_modules\/(?:.*\/node_modules\/)?(?:@[^/]+\/)?[^/]+/;

/** Metro writes one section for each module. */
type IndexSourceMap = { sections: { map: { sources: string[] } }[] };

/**
 * The directories of the direct dependencies, and of every package in the phone bundles. The
 * dependency tree would not do: most of it is Expo's build tooling, which is never shipped.
 */
export async function listShippedPackages(): Promise<string[]> {
  const directDirectories = Object.keys(packageJson.dependencies).map(
    (name) => `node_modules/${name}`,
  );
  const bundledDirectories = (await listBundledFiles()).flatMap(
    (filePath) => PACKAGE_DIRECTORY_PATTERN.exec(filePath) ?? [],
  );
  return uniq([...directDirectories, ...bundledDirectories]);
}

async function listBundledFiles(): Promise<string[]> {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), "oriole-licences-"));
  try {
    const options = [
      "--source-maps",
      "--no-bytecode",
      "--no-minify",
      "--output-dir",
      outputDirectory,
    ];
    execFileSync(process.execPath, [require.resolve("expo/bin/cli"), "export", ...options], {
      stdio: ["ignore", "ignore", "inherit"],
      // app.config.ts requires an address. The bundles are only read, never run.
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_API_URL: "https://localhost" },
    });
    const fileNames = await readdir(outputDirectory, { recursive: true });
    const sourceLists = fileNames
      .filter((fileName) => fileName.endsWith(".map"))
      .map(async (fileName): Promise<string[]> => {
        const sourceMap = await readFile(path.join(outputDirectory, fileName), "utf8");
        const { sections }: IndexSourceMap = JSON.parse(sourceMap);
        return sections.flatMap((section) => section.map.sources);
      });
    return (await Promise.all(sourceLists)).flat();
  } finally {
    await rm(outputDirectory, { recursive: true });
  }
}
