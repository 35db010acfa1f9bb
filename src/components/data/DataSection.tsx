import { useNavigation } from "@react-navigation/native";
import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import { ExportIcon } from "phosphor-react-native/src/icons/Export";
import { TableIcon } from "phosphor-react-native/src/icons/Table";
import { TrayArrowDownIcon } from "phosphor-react-native/src/icons/TrayArrowDown";
import type { ReactNode } from "react";
import LinkRow from "@/src/components/ui/LinkRow";
import RowGroup from "@/src/components/ui/RowGroup";
import { useExport } from "@/src/hooks/useExport";
import { t } from "@/src/i18n";

export default function DataSection(): ReactNode {
  const navigation = useNavigation();
  const { preparing, exportAs } = useExport();
  return (
    <RowGroup caption={t("file.section")}>
      <LinkRow
        icon={ExportIcon}
        title={t("export.json")}
        subtitle={t(preparing === "json" ? "export.preparing" : "export.jsonHint")}
        onPress={() => exportAs("json")}
      />
      <LinkRow
        icon={TableIcon}
        title={t("export.csv")}
        subtitle={t(preparing === "csv" ? "export.preparing" : "export.csvHint")}
        onPress={() => exportAs("csv")}
      />
      <LinkRow
        icon={ClockCounterClockwiseIcon}
        title={t("restore.title")}
        subtitle={t("restore.hint")}
        onPress={() => navigation.navigate("Restore")}
      />
      <LinkRow
        icon={TrayArrowDownIcon}
        title={t("import.title")}
        subtitle={t("import.hint")}
        onPress={() => navigation.navigate("Import")}
      />
    </RowGroup>
  );
}
