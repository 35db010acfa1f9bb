export type PickedFile = { name: string; bytes: Uint8Array };

export type TextFile = { name: string; type: "json" | "csv"; text: string };

export type FilesPort = {
  /** Opens the system's file picker. A file of more than `maxBytes` is not read. */
  pick(maxBytes: number): Promise<PickedFile | "cancelled" | "tooLarge">;
  /** Opens the share sheet. The system does not tell whether the file was then saved anywhere. */
  share(file: TextFile): Promise<void>;
  /** Removes the exports and picked files that lie in the app's cache. */
  clearCache(): Promise<void>;
};
