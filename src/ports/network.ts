export type NetworkPort = {
  isOnline(): Promise<boolean>;
  /** Returns the function that stops listening. */
  onChange(listener: (online: boolean) => void): () => void;
};
