import { ChartBarIcon } from "phosphor-react-native/src/icons/ChartBar";
import type { ReactNode } from "react";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import EmptyState from "@/src/components/ui/EmptyState";
import { t } from "@/src/i18n";

type Props = { title: string; children?: ReactNode };

export default function EmptyChart({ title, children }: Props): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      <EmptyState icon={ChartBarIcon} title={t("progress.empty")} />
      {children}
    </Card>
  );
}
