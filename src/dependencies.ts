import type { BookSource } from "@/src/domain/book";
import type { AudioFileStore } from "@/src/services/downloads/audioFileStore";

/** What differs between the release entry (index.ts) and the development entry. */
export type AppDependencies = {
  apiUrl: string;
  audioFileStore: AudioFileStore;
  bookSource: BookSource;
};
