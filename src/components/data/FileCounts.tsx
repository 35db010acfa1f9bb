import type { ReactNode } from "react";
import type { Contents } from "@/src/features/files/contents";
import { t } from "@/src/i18n";
import CountList from "./CountList";

const effects = ["add", "replace", "remove", "keep", "importedBefore"] as const;

type Props = { contents: Contents; counts: Partial<Record<(typeof effects)[number], number>> };

/** What a file would do to the diary, then what it holds, the most numerous first. */
export default function FileCounts({ contents, counts }: Props): ReactNode {
  return (
    <>
      <CountList
        caption={t("file.effect")}
        counts={effects.map((effect) => ({
          label: t(`file.effects.${effect}`),
          count: counts[effect] ?? 0,
        }))}
      />
      <CountList
        caption={t("file.holds")}
        counts={contents.counts
          .map(({ kind, count }) => ({ label: t(`file.kinds.${kind}`), count }))
          .sort((a, b) => b.count - a.count)}
      />
    </>
  );
}
