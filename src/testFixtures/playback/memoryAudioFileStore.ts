export function createMemoryAudioFileStore() {
  let containerPath = "container-1";
  const directories = {};

  for (const directoryName of ["lessons", "clips"]) {
    const files = new Map();
    directories[directoryName] = {
      files,
      listNames: async () => [...files.keys()],
      getByteLength: async (name) => files.get(name)?.length ?? null,
      readFile: async (name) => files.get(name) ?? null,
      writeFile: async (name, bytes) => void files.set(name, bytes),
      deleteFile: async (name) => void files.delete(name),
      getUri: async (name) => `${containerPath}/${directoryName}/${name}`,
    };
  }

  return {
    ...directories,
    /** As iOS does on an app update. Earlier URIs no longer resolve. */
    moveContainer: () => void (containerPath += "-moved"),
    readUri(uri) {
      const [path, directoryName, name] = uri.split("/");
      return path === containerPath ? directories[directoryName].files.get(name) : undefined;
    },
  };
}
