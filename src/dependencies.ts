import type { BookSource } from "@/src/domain/book";

/** What differs between the release entry (index.ts) and the development entry. */
export type AppDependencies = {
  apiUrl: string;
  bookSource: BookSource;
};
