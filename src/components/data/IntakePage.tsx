import { FileXIcon } from "phosphor-react-native/src/icons/FileX";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import Button from "@/src/components/ui/Button";
import EmptyState from "@/src/components/ui/EmptyState";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { FileIntake } from "@/src/hooks/useFileIntake";
import { t } from "@/src/i18n";
import WorkProgress from "./WorkProgress";

type Props = {
  title: string;
  /** Shown until a file is chosen. */
  intro: ReactNode;
  intake: Omit<FileIntake<object>, "revise">;
  confirmLabel: string;
  canConfirm: boolean;
  /** The preview. */
  children: ReactNode;
};

/** The frame that restoring and importing share. */
export default function IntakePage({
  title,
  intro,
  intake: { preview, problem, work, choose, confirm },
  confirmLabel,
  canConfirm,
  children,
}: Props): ReactNode {
  useAnnouncement(problem);
  const action = preview ? (
    <Button label={confirmLabel} disabled={!canConfirm} onPress={confirm} />
  ) : (
    <Button label={t(problem ? "file.chooseAnother" : "file.choose")} onPress={choose} />
  );
  const refusal = problem && (
    <EmptyState
      icon={FileXIcon}
      title={t("file.refusedTitle")}
      message={t("file.refusedMessage", { problem })}
    />
  );

  return (
    <Page header={<TopBar title={title} />} footer={work ? <WorkProgress work={work} /> : action}>
      {preview ? (
        <View style={[styles.preview, work && styles.locked]}>
          {children}
          <Button kind="quiet" label={t("file.chooseAnother")} onPress={choose} />
        </View>
      ) : (
        <View style={styles.notice}>{refusal || intro}</View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  preview: { gap: space.md },
  locked: { pointerEvents: "none" },
  notice: { flexGrow: 1, justifyContent: "center" },
});
