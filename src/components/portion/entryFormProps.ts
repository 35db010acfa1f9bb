import type { ReactNode } from "react";

/** What the form for either kind of entry takes. */
export type EntryFormProps<Entry> = {
  entry: Entry;
  actions: ReactNode;
  onSave: (entry: Entry) => Promise<void>;
  onDelete: () => Promise<void>;
};
