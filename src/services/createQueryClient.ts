import { MutationCache, QueryClient } from "@tanstack/react-query";

import type { Database, TableName } from "@/src/storage/database";

declare module "@tanstack/react-query" {
  interface Register {
    /** A query that lists its tables is refetched after each write to one of them. */
    queryMeta: { tableNames?: TableName[] };
  }
}

export function createQueryClient(database: Database, onSaveError: (error: unknown) => void) {
  const queryClient = new QueryClient({
    mutationCache: new MutationCache({ onError: onSaveError }),
    defaultOptions: {
      // The default network mode would pause local reads and writes while the device is offline.
      queries: { networkMode: "always", staleTime: Infinity, gcTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });

  database.subscribe((changedTableNames) => {
    void queryClient.invalidateQueries({
      predicate: (query) =>
        changedTableNames.some((tableName) => query.meta?.tableNames?.includes(tableName)),
    });
  });
  return queryClient;
}
