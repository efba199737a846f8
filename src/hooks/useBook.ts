import type { Book } from "@/src/domain/book";

import { useServices } from "./useServices";

export function useBook(): Book {
  return useServices().book;
}
