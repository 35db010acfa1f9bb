export type FilesPort = {
  /** Removes the exports and picked files that lie in the app's cache. */
  clearCache(): Promise<void>;
};
