import type { Dictionary } from "@/src/domain/dictionary";

import { useServices } from "./useServices";

export function useDictionary(): Dictionary {
  return useServices().dictionary;
}
