import { FileTextIcon } from "phosphor-react-native/src/icons/FileText";
import type { ReactNode } from "react";
import RowContent from "@/src/components/ui/RowContent";
import RowGroup from "@/src/components/ui/RowGroup";
import { formatDay } from "@/src/features/days/dayNames";
import { t } from "@/src/i18n";
import type { DaySpan } from "@/src/records/fields";

type Props = { name: string; span?: DaySpan };

export default function FileHeading({ name, span }: Props): ReactNode {
  return (
    <RowGroup>
      <RowContent icon={FileTextIcon} title={name} subtitle={span && describeSpan(span)} />
    </RowGroup>
  );
}

function describeSpan(span: DaySpan): string {
  const from = formatDay(span.from, "withYear");
  const to = formatDay(span.to, "withYear");
  return from === to ? from : t("file.span", { from, to });
}
