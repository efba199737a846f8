import { Directory, File, Paths } from "expo-file-system";

import type { AudioFileStore, FileDirectory } from "./audioFileStore";

const STAGING_SUFFIX = ".staging";

export function createDeviceAudioFileStore(): AudioFileStore {
  return {
    lessons: createFileDirectory(new Directory(Paths.document, "lesson-audio")),
    clips: createFileDirectory(new Directory(Paths.cache, "sentence-clips")),
  };
}

function createFileDirectory(directory: Directory): FileDirectory {
  const getFile = (name: string) => new File(directory, name);

  return {
    listNames: async () => (directory.exists ? directory.list().map((file) => file.name) : []),

    async getByteLength(name) {
      const file = getFile(name);
      return file.exists ? file.size : null;
    },

    async readFile(name) {
      const file = getFile(name);
      return file.exists ? file.bytes() : null;
    },

    async writeFile(name, bytes) {
      directory.create({ idempotent: true, intermediates: true });
      const stagingFile = getFile(name + STAGING_SUFFIX);
      await stagingFile.write(bytes);
      await stagingFile.move(getFile(name), { overwrite: true });
    },

    async deleteFile(name) {
      const file = getFile(name);
      if (file.exists) file.delete();
    },

    getUri: async (name) => getFile(name).uri,
  };
}
