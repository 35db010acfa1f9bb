import { TrayArrowDownIcon } from "phosphor-react-native/src/icons/TrayArrowDown";
import type { ReactNode } from "react";
import FileCounts from "@/src/components/data/FileCounts";
import FileHeading from "@/src/components/data/FileHeading";
import FileQuestion from "@/src/components/data/FileQuestion";
import IntakePage from "@/src/components/data/IntakePage";
import SkippedList from "@/src/components/data/SkippedList";
import EmptyState from "@/src/components/ui/EmptyState";
import Note from "@/src/components/ui/Note";
import { useImport } from "@/src/hooks/useImport";
import { t } from "@/src/i18n";

export default function ImportScreen(): ReactNode {
  const intake = useImport();
  const { preview, answer } = intake;
  const answered = preview?.diary.questions.length === 0;
  return (
    <IntakePage
      title={t("import.shortTitle")}
      intro={
        <EmptyState
          icon={TrayArrowDownIcon}
          title={t("import.introTitle")}
          message={t("import.intro")}
        />
      }
      intake={intake}
      confirmLabel={t("import.confirm")}
      canConfirm={answered && preview.counts.add > 0}
    >
      {preview && (
        <>
          <FileHeading name={preview.name} span={answered ? preview.contents.span : undefined} />
          {preview.asked.map((question) => (
            <FileQuestion
              key={question.about}
              question={question}
              answers={preview.answers}
              onAnswer={answer}
            />
          ))}
        </>
      )}
      {answered && (
        <>
          {preview.counts.add === 0 && <Note>{t("file.nothingNew")}</Note>}
          <FileCounts contents={preview.contents} counts={preview.counts} />
          <SkippedList skipped={preview.diary.skipped} refused={preview.diary.refused} />
        </>
      )}
    </IntakePage>
  );
}
