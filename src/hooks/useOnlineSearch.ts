export type OnlineSearch = { searchNow: () => void };

/** `query` is trimmed, and may be too short to search for. */
export function useOnlineSearch(query: string): OnlineSearch {
  return { searchNow: () => undefined };
}
