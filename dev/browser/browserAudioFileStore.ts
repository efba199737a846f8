import { createStore, del, get, keys, set } from "idb-keyval";

import type { AudioFileStore, FileDirectory } from "@/src/services/downloads/audioFileStore";

type BlobStorage = {
  listNames: () => Promise<string[]>;
  getBlob: (name: string) => Promise<Blob | undefined>;
  setBlob: (name: string, blob: Blob) => Promise<unknown>;
  deleteBlob: (name: string) => Promise<unknown>;
};

/** expo-file-system has no browser version. Lessons persist in IndexedDB, and clips until a reload. */
export function createBrowserAudioFileStore(): AudioFileStore {
  return {
    lessons: createFileDirectory(createIndexedDbStorage()),
    clips: createFileDirectory(createMemoryStorage()),
  };
}

function createIndexedDbStorage(): BlobStorage {
  const store = createStore("oriole-audio", "lessons");
  return {
    listNames: () => keys<string>(store),
    getBlob: (name) => get<Blob>(name, store),
    setBlob: (name, blob) => set(name, blob, store),
    deleteBlob: (name) => del(name, store),
  };
}

function createMemoryStorage(): BlobStorage {
  const blobsByName = new Map<string, Blob>();
  return {
    listNames: async () => [...blobsByName.keys()],
    getBlob: async (name) => blobsByName.get(name),
    setBlob: async (name, blob) => blobsByName.set(name, blob),
    deleteBlob: async (name) => blobsByName.delete(name),
  };
}

function createFileDirectory(storage: BlobStorage): FileDirectory {
  const urisByName = new Map<string, string>();

  function revokeUri(name: string): void {
    const uri = urisByName.get(name);
    if (uri) URL.revokeObjectURL(uri);
    urisByName.delete(name);
  }

  return {
    listNames: storage.listNames,

    getByteLength: async (name) => (await storage.getBlob(name))?.size ?? null,

    async readFile(name) {
      const blob = await storage.getBlob(name);
      return blob ? new Uint8Array(await blob.arrayBuffer()) : null;
    },

    async writeFile(name, bytes) {
      await storage.setBlob(name, new Blob([bytes], { type: "audio/mpeg" }));
      revokeUri(name);
    },

    async deleteFile(name) {
      await storage.deleteBlob(name);
      revokeUri(name);
    },

    async getUri(name) {
      const blob = await storage.getBlob(name);
      if (!blob) throw new RangeError(`File name "${name}" does not exist`);
      const uri = urisByName.get(name) ?? URL.createObjectURL(blob);
      urisByName.set(name, uri);
      return uri;
    },
  };
}
