import { expect, test, vi } from "vitest";
import { createCachedAudioLoader, type AudioLoader } from "../audioCache.ts";

const bytes = Buffer.alloc(10);
const first = { audioKey: "first", audioVersion: 1 };
const second = { audioKey: "second", audioVersion: 1 };
const third = { audioKey: "third", audioVersion: 1 };

function createCache({ byteLimit = 100 } = {}) {
  const loadFromDatabase = vi.fn<AudioLoader>().mockResolvedValue(bytes);
  return { loadFromDatabase, loadAudio: createCachedAudioLoader(loadFromDatabase, byteLimit) };
}

test("loads a file once for concurrent requests", async () => {
  const { loadAudio, loadFromDatabase } = createCache();

  await Promise.all([loadAudio(first), loadAudio(first)]);

  expect(loadFromDatabase).toHaveBeenCalledOnce();
});

test("evicts the least recently used file at byteLimit", async () => {
  const { loadAudio, loadFromDatabase } = createCache({ byteLimit: 25 });

  for (const id of [first, second, first, third, first, second]) await loadAudio(id);

  expect(loadFromDatabase.mock.calls.flat()).toEqual([first, second, third, second]);
});

test("returns a file that is larger than byteLimit", async () => {
  const { loadAudio } = createCache({ byteLimit: 5 });

  expect(await loadAudio(first)).toBe(bytes);
});

test("returns every file when concurrent loads exceed byteLimit", async () => {
  const { loadAudio } = createCache({ byteLimit: 10 });

  expect(await Promise.all([first, second, third].map(loadAudio))).toEqual([bytes, bytes, bytes]);
});

test("does not cache a missing file", async () => {
  const { loadAudio, loadFromDatabase } = createCache();
  loadFromDatabase.mockResolvedValueOnce(undefined);
  await loadAudio(first);

  expect(await loadAudio(first)).toBe(bytes);
});
