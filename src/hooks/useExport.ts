import { useState } from "react";
import { t } from "@/src/i18n";
import type { TextFile } from "@/src/ports/files";
import { exportCsv, exportJson } from "@/src/services/exportDiary";
import { hideToast, showToast } from "@/src/stores/toastStore";
import { useFormats } from "./useFormats";
import { useOneAtATime } from "./useOneAtATime";
import { useRuntime } from "./useRuntime";

type FileType = TextFile["type"];

export function useExport(): { preparing?: FileType; exportAs: (type: FileType) => void } {
  const { database, device } = useRuntime();
  const formats = useFormats();
  const start = useOneAtATime();
  const [preparing, setPreparing] = useState<FileType>();

  function share(type: FileType): Promise<void> {
    hideToast();
    setPreparing(type);
    const now = device.clock.now();
    return (type === "json" ? exportJson(database, now) : exportCsv(database, now, formats))
      .then((file) => device.files.share(file))
      .catch(() => showToast({ message: t("export.failed"), failed: true }))
      .finally(() => setPreparing(undefined));
  }

  return { preparing, exportAs: (type) => start(() => share(type)) };
}
