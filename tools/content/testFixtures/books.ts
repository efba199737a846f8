import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { stringify } from "csv-stringify/sync";
import { onTestFinished } from "vitest";

import { compileBook } from "../book/compileBook";
import { Diagnostics, formatDiagnostics } from "../diagnostics";
import { TABLES } from "../tables/definitions";
import { readTables } from "../tables/readTables";

export function createWord(text, phonetic, pos, zh, overrides = {}) {
  const id = text.toLowerCase();
  return {
    id,
    text,
    phonetic,
    pos,
    zh,
    exampleEn: `Say ${text}!`,
    exampleZh: "说。",
    ...overrides,
  };
}

export function createSentence(en, overrides = {}) {
  return { id: "pets-01", lessonId: "pets", en, zh: "译文。", ...overrides };
}

export const BASE_WORDS = [
  createWord("cat", "kæt", "noun", "猫"),
  createWord("dog", "dɒɡ", "noun", "狗"),
  createWord("bird", "bɜːd", "noun", "鸟"),
  createWord("fish", "fɪʃ", "noun", "鱼"),
];

const BASE_TABLES = {
  book: [{ titleEn: "Pets", titleZh: "宠物", sourceEn: "A test", sourceZh: "测试" }],
  units: [{ unit: 1, title: "At home", titleZh: "在家" }],
  lessons: [{ id: "pets", unit: 1, title: "My pets", titleZh: "我的宠物", isFree: "yes" }],
  sentences: [createSentence("Cat, dog!")],
  words: BASE_WORDS,
};

/** Writes a one-sentence book, with `tables` in place of its own, to a temporary directory. */
export function writeBook(tables = {}) {
  const directory = mkdtempSync(path.join(tmpdir(), "oriole-book-"));
  onTestFinished(() => rmSync(directory, { recursive: true, force: true }));
  const options = {
    contentDirectory: directory,
    outputDirectory: path.join(directory, "generated"),
    wordAudioDirectory: path.join(directory, "words"),
    encoding: "utf-8",
    tableEncoding: {},
  };
  writeTables(options, { ...BASE_TABLES, ...tables });
  return options;
}

/** A table is an array of rows, the file's raw content, or null for no file. */
export function writeTables({ contentDirectory }, tables) {
  for (const [name, table] of Object.entries(tables)) {
    if (table === null) continue;
    const { file, columns } = TABLES[name];
    const content = Array.isArray(table)
      ? stringify(table, { header: true, columns: Object.keys(columns) })
      : table;
    writeFileSync(path.join(contentDirectory, file), content);
  }
}

export function readBook(tables, options = {}) {
  const diagnostics = new Diagnostics();
  return {
    tables: readTables({ ...writeBook(tables), ...options }, diagnostics).tables,
    errors: formatDiagnostics(diagnostics.errors),
    warnings: formatDiagnostics(diagnostics.warnings),
  };
}

export function compileTables(tables) {
  const diagnostics = new Diagnostics();
  const compilation = compileBook(readTables(writeBook(tables), diagnostics), diagnostics);
  return { ...compilation, errors: formatDiagnostics(diagnostics.errors) };
}
