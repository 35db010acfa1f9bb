import {
  keepPreviousData,
  QueryClient,
  useQuery,
  type Query,
  type QueryKey,
} from "@tanstack/react-query";
import type { Database, Reader, Topic } from "@/src/storage/database";
import { useRuntime } from "./useRuntime";

declare module "@tanstack/react-query" {
  interface Register {
    queryMeta: { topics: Topic[] };
  }
}

/**
 * Reads from the diary, and again whenever one of `topics` is written. It is undefined until the
 * first read ends; when `key` changes, the last value stays until the next is there. A `resting`
 * read follows no writes, and catches up when it wakes.
 */
export function useStored<Value>(
  key: QueryKey,
  topics: Topic[],
  read: (sql: Reader) => Promise<Value>,
  { resting = false } = {},
): Value | undefined {
  const { database } = useRuntime();
  return useQuery({
    queryKey: key,
    queryFn: () => database.read(read),
    meta: { topics },
    subscribed: !resting,
    placeholderData: keepPreviousData,
    throwOnError: true,
  }).data;
}

/** A cache of reads that follows the database's writes, whoever makes them. */
export function createReadCache(database: Database): QueryClient {
  const cache = new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", staleTime: Infinity, retry: false },
      mutations: { networkMode: "always" },
    },
  });
  database.onChange((changed) => {
    const predicate = (query: Query): boolean =>
      query.meta?.topics.some((topic) => changed.has(topic)) ?? false;
    // Dropped, not marked stale: a form must never open on an outdated value.
    cache.removeQueries({ predicate, type: "inactive" });
    void cache.invalidateQueries({ predicate });
  });
  return cache;
}
