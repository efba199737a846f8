import "fake-indexeddb/auto";

import { Blob } from "node:buffer";
import { URL } from "node:url";

import { createDeviceAudioFileStore } from "@/src/services/downloads/deviceAudioFileStore";

import { createBrowserAudioFileStore } from "../browser/browserAudioFileStore";

// React Native's Blob and URL need native modules. Node's follow the browser's.
Object.assign(globalThis, { Blob, URL });
// fake-indexeddb clones each value, and Expo's structuredClone does not support a Blob.
globalThis.structuredClone = (blob) => blob.slice();

const BYTES = new Uint8Array([1, 2, 3]);

describe.each([
  ["device", createDeviceAudioFileStore],
  ["browser", createBrowserAudioFileStore],
])("the %s store", (_name, createStore) => {
  afterEach(async () => {
    for (const directory of Object.values(createStore())) {
      await Promise.all((await directory.listNames()).map(directory.deleteFile));
    }
  });

  test("keeps lessons across a restart", async () => {
    await createStore().lessons.writeFile("a.mp3", BYTES);

    expect(await createStore().lessons.listNames()).toEqual(["a.mp3"]);
  });

  test("keeps lessons and clips apart", async () => {
    const store = createStore();

    await store.clips.writeFile("a.mp3", BYTES);

    expect(await store.lessons.listNames()).toEqual([]);
  });

  describe.each(["lessons", "clips"])("in %s", (directoryName) => {
    const openDirectory = () => createStore()[directoryName];

    test("reads back the bytes and length that were written", async () => {
      const directory = openDirectory();

      await directory.writeFile("a.mp3", BYTES);

      expect([...(await directory.readFile("a.mp3"))]).toEqual([1, 2, 3]);
      expect(await directory.getByteLength("a.mp3")).toBe(3);
    });

    test("replaces a file and leaves no other", async () => {
      const directory = openDirectory();
      await directory.writeFile("a.mp3", BYTES);

      await directory.writeFile("a.mp3", new Uint8Array([9]));

      expect([...(await directory.readFile("a.mp3"))]).toEqual([9]);
      expect(await directory.listNames()).toEqual(["a.mp3"]);
    });

    test("answers null for a deleted file", async () => {
      const directory = openDirectory();
      await directory.writeFile("a.mp3", BYTES);

      await directory.deleteFile("a.mp3");

      expect(await directory.readFile("a.mp3")).toBeNull();
      expect(await directory.getByteLength("a.mp3")).toBeNull();
    });

    test("accepts the deletion of a missing file", async () => {
      await expect(openDirectory().deleteFile("missing.mp3")).resolves.toBeUndefined();
    });

    test("gives each file one URI of its own", async () => {
      const directory = openDirectory();
      await directory.writeFile("a.mp3", BYTES);
      await directory.writeFile("b.mp3", BYTES);

      const uri = await directory.getUri("a.mp3");

      expect(await directory.getUri("a.mp3")).toBe(uri);
      expect(await directory.getUri("b.mp3")).not.toBe(uri);
    });
  });
});
