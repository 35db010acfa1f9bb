import { t } from "@/src/i18n";
import type { DraftOf, RecordKind } from "@/src/records/kinds";
import { saveRecords, setDeleted } from "@/src/storage/records";
import { showToast } from "@/src/stores/toastStore";
import { reportFailure } from "./reportFailure";
import { useRuntime } from "./useRuntime";

export type RecordActions<Kind extends RecordKind> = {
  save: (draft: DraftOf[Kind]) => Promise<void>;
  /** Deletes, and says so with Undo. */
  remove: (id: string, name: string) => Promise<void>;
  /** Says that records were added, with an Undo that removes exactly those. */
  announceAdded: (ids: string[], message: string) => void;
};

export function useRecordActions<Kind extends RecordKind>(kind: Kind): RecordActions<Kind> {
  const { database } = useRuntime();
  const mark = (ids: string[], deleted: boolean): Promise<void> =>
    database.write((tx) => setDeleted(tx, kind, ids, deleted));

  return {
    save: (draft) => database.write((tx) => saveRecords(tx, kind, [draft])),
    remove: async (id, name) => {
      await mark([id], true);
      showToast({
        message: t("toast.deleted", { name }),
        onUndo: () => reportFailure(mark([id], false)),
      });
    },
    announceAdded: (ids, message) =>
      showToast({ message, onUndo: () => reportFailure(mark(ids, true)) }),
  };
}
