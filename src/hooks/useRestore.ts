import { useState } from "react";
import type { Backup } from "@/src/features/backup/backupFile";
import { contentsOf, type Contents } from "@/src/features/files/contents";
import { t } from "@/src/i18n";
import {
  previewRestore,
  readBackup,
  restoreBackup,
  type RestoreCounts,
} from "@/src/services/restoreDiary";
import { useFileIntake, type FileIntake } from "./useFileIntake";
import { useRuntime } from "./useRuntime";

type RestorePreview = { name: string; backup: Backup; contents: Contents; counts: RestoreCounts };

export type Restore = FileIntake<RestorePreview> & {
  bringBack: boolean;
  setBringBack: (bringBack: boolean) => void;
  /** Includes what is brought back. */
  toAdd: number;
  changesDiary: boolean;
};

export function useRestore(): Restore {
  const { database, device } = useRuntime();
  const [bringBack, setBringBack] = useState(false);

  const intake = useFileIntake<RestorePreview>({
    async read({ name, bytes }, onProgress) {
      const backup = await readBackup(bytes, onProgress);
      const counts = await database.read((sql) => previewRestore(sql, backup));
      setBringBack(false);
      return { name, backup, contents: contentsOf(backup), counts };
    },
    async save({ backup }, onProgress) {
      const options = { bringBack, phoneUnits: device.region.units };
      await database.write((tx) => restoreBackup(tx, backup, options, onProgress));
      return t("restore.done");
    },
  });

  const { add = 0, replace = 0, remove = 0, deletedSince = 0 } = intake.preview?.counts ?? {};
  const toAdd = bringBack ? add + deletedSince : add;
  return { ...intake, bringBack, setBringBack, toAdd, changesDiary: toAdd + replace + remove > 0 };
}
