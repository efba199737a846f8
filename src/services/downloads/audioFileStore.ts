/** Files are addressed by name, because iOS moves the app's container on an update. */
export type AudioFileStore = {
  lessons: FileDirectory;
  /** The system can empty this directory at any time. */
  clips: FileDirectory;
};

export type FileDirectory = {
  listNames: () => Promise<string[]>;
  /** Null when the file does not exist. */
  getByteLength: (name: string) => Promise<number | null>;
  /** Null when the file does not exist. */
  readFile: (name: string) => Promise<Uint8Array<ArrayBuffer> | null>;
  /** Replaces the file. A write that fails or is interrupted leaves nothing partial under `name`. */
  writeFile: (name: string, bytes: Uint8Array<ArrayBuffer>) => Promise<void>;
  /** Does nothing when the file does not exist. */
  deleteFile: (name: string) => Promise<void>;
  /** A playable address of an existing file, valid until the app restarts or the file changes. */
  getUri: (name: string) => Promise<string>;
};
