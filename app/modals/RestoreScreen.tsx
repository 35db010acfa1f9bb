import { ClockCounterClockwiseIcon } from "phosphor-react-native/src/icons/ClockCounterClockwise";
import type { ReactNode } from "react";
import FileCounts from "@/src/components/data/FileCounts";
import FileHeading from "@/src/components/data/FileHeading";
import IntakePage from "@/src/components/data/IntakePage";
import EmptyState from "@/src/components/ui/EmptyState";
import Note from "@/src/components/ui/Note";
import RowGroup from "@/src/components/ui/RowGroup";
import SwitchRow from "@/src/components/ui/SwitchRow";
import { useRestore } from "@/src/hooks/useRestore";
import { t } from "@/src/i18n";

export default function RestoreScreen(): ReactNode {
  const restore = useRestore();
  const { preview, bringBack, setBringBack, toAdd, changesDiary } = restore;
  return (
    <IntakePage
      title={t("restore.title")}
      intro={
        <EmptyState
          icon={ClockCounterClockwiseIcon}
          title={t("restore.introTitle")}
          message={t("restore.intro")}
        />
      }
      intake={restore}
      confirmLabel={t("restore.confirm")}
      canConfirm={changesDiary}
    >
      {preview && (
        <>
          <FileHeading name={preview.name} span={preview.contents.span} />
          {preview.counts.deletedSince > 0 ? (
            <RowGroup>
              <SwitchRow
                title={t("restore.bringBack")}
                subtitle={t("restore.bringBackHint", { count: preview.counts.deletedSince })}
                value={bringBack}
                onChange={setBringBack}
              />
            </RowGroup>
          ) : (
            !changesDiary && <Note>{t("file.nothingNew")}</Note>
          )}
          <FileCounts contents={preview.contents} counts={{ ...preview.counts, add: toAdd }} />
        </>
      )}
    </IntakePage>
  );
}
