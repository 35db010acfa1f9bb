import type { ReactNode } from "react";
import RowContent from "@/src/components/ui/RowContent";
import RowGroup from "@/src/components/ui/RowGroup";
import type { DiaryFiles } from "@/src/features/import/readDiaryFiles";
import type { SkippedGroup } from "@/src/features/import/skippedRows";
import { t } from "@/src/i18n";

type Props = Pick<DiaryFiles, "skipped" | "refused">;

const LINES_LISTED = 12;
const CELL_LENGTH = 40;

export default function SkippedList({ skipped, refused }: Props): ReactNode {
  const rows = [
    ...refused.map(({ file, problem }) => ({ title: file, subtitle: problem })),
    ...skipped.map((group) => ({ title: describeReason(group), subtitle: describeLines(group) })),
  ];
  if (rows.length === 0) return null;
  return (
    <RowGroup caption={t("import.skipped")}>
      {rows.map((row, index) => (
        <RowContent key={index} {...row} />
      ))}
    </RowGroup>
  );
}

function describeReason(group: SkippedGroup): string {
  const reason = t(`import.reasons.${group.reason}`);
  const cell = group.cell?.slice(0, CELL_LENGTH);
  return cell ? t("import.reasonWithCell", { reason, cell }) : reason;
}

function describeLines({ file, lines }: SkippedGroup): string {
  const listed = lines.slice(0, LINES_LISTED).join(", ");
  const more = lines.length - LINES_LISTED;
  return t("import.lines", {
    file,
    count: lines.length,
    lines: more > 0 ? t("import.moreLines", { listed, more }) : listed,
  });
}
