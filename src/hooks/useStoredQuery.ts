import { useQuery, type QueryKey } from "@tanstack/react-query";

import type { TableName } from "@/src/storage/database";

export type StoredQuery<Data> = {
  queryKey: QueryKey;
  /** The query is refetched after each write to one of these. */
  tableNames: TableName[];
  queryFn: () => Promise<Data>;
};

/** Undefined until the first read ends. A failed read goes to the error boundary, which can retry. */
export function useStoredQuery<Data, Selection = Data>({
  select,
  ...query
}: StoredQuery<Data> & { select?: (data: Data) => Selection }): Selection | undefined {
  return useQuery({ ...getQueryOptions(query), select, throwOnError: true }).data;
}

/** For `queryClient.fetchQuery`, which answers from the cache unless a write has made it stale. */
export function getQueryOptions<Data>({ tableNames, ...options }: StoredQuery<Data>) {
  return { ...options, meta: { tableNames } };
}
