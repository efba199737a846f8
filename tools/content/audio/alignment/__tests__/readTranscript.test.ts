import { writeFileSync } from "node:fs";
import path from "node:path";

import { expect, test } from "vitest";

import { createTemporaryDirectory } from "../../testFixtures/speech";
import { readTranscript } from "../readTranscript";

function readContent(content) {
  const filePath = path.join(createTemporaryDirectory(), "transcript.txt");
  writeFileSync(filePath, content);
  return readTranscript(filePath);
}

test.each([
  ["a byte-order mark and CRLF", "\ufeffHello.\r\nGoodbye.\r\n"],
  ["blank lines and stray spaces", "\n Hello. \n \n\nGoodbye."],
])("reads a transcript with %s", async (_, content) => {
  expect((await readContent(content)).map(({ text }) => text)).toEqual(["Hello.", "Goodbye."]);
});

test("straightens curly quotes for the aligner only", async () => {
  expect(await readContent("“Don’t!”")).toMatchObject([
    { text: "“Don’t!”", utterance: [{ text: "Don't" }] },
  ]);
});

test.each([
  ["no sentences", "\n\n", "has no sentences"],
  ["a line without an English word", "Hello.\n你好。", "line 2"],
  ["GBK", Buffer.from([0xa1, 0xb0, 0x48, 0x69]), "save it as UTF-8"],
  ["UTF-16", Buffer.from("\ufeffHello.", "utf16le"), "save it as UTF-8"],
  ["too many bytes", "Hello.\n".repeat(20_000), "exceeds the limit"],
])("refuses a transcript with %s", async (_, content, message) => {
  await expect(readContent(content)).rejects.toThrow(message);
});
