import type { ReactNode } from "react";
import TopBar from "@/src/components/navigation/TopBar";
import Button from "@/src/components/ui/Button";
import { useClearedToast } from "@/src/hooks/useToast";
import { t } from "@/src/i18n";
import Page from "./Page";

type Props = {
  title: string;
  actions?: ReactNode;
  saveLabel?: string;
  onSave: () => void;
  children: ReactNode;
};

export default function FormPage({
  title,
  actions,
  saveLabel = t("actions.save"),
  onSave,
  children,
}: Props): ReactNode {
  useClearedToast();
  return (
    <Page
      header={<TopBar title={title} actions={actions} />}
      footer={<Button label={saveLabel} onPress={onSave} />}
    >
      {children}
    </Page>
  );
}
