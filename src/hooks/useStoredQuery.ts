import { useQuery, type QueryKey } from "@tanstack/react-query";

import type { TableName } from "@/src/storage/database";

type StoredQuery<Data, Selection> = {
  queryKey: QueryKey;
  /** The query is refetched after each write to one of these. */
  tableNames: TableName[];
  queryFn: () => Promise<Data>;
  select?: (data: Data) => Selection;
};

/** Undefined until the first read ends. A failed read goes to the error boundary, which can retry. */
export function useStoredQuery<Data, Selection = Data>({
  tableNames,
  ...options
}: StoredQuery<Data, Selection>): Selection | undefined {
  return useQuery({ ...options, meta: { tableNames }, throwOnError: true }).data;
}
