import { BarcodeIcon } from "phosphor-react-native/src/icons/Barcode";
import { CloudSlashIcon } from "phosphor-react-native/src/icons/CloudSlash";
import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import Page from "@/src/components/layout/Page";
import AppText from "@/src/components/ui/AppText";
import Button from "@/src/components/ui/Button";
import EmptyState from "@/src/components/ui/EmptyState";
import { useAnnouncement } from "@/src/hooks/useAnnouncement";
import type { BarcodeLookup, Miss } from "@/src/hooks/useBarcodeLookup";
import { t } from "@/src/i18n";
import ScannerHeader from "./ScannerHeader";

type Props = { miss: Miss; lookup: BarcodeLookup; onCreate: () => void };

export default function MissPage({ miss, lookup, onCreate }: Props): ReactNode {
  const failed = miss.reason !== "unknown";
  const title = t(`lookup.${miss.reason}.title`);
  useAnnouncement(title);
  return (
    <Page header={<ScannerHeader />}>
      <EmptyState
        icon={failed ? CloudSlashIcon : BarcodeIcon}
        title={title}
        message={t(`lookup.${miss.reason}.message`)}
      >
        <AppText variant="amount" centered style={styles.code}>
          {miss.code}
        </AppText>
        {failed && (
          <Button
            label={t("actions.retry")}
            busy={lookup.busy}
            onPress={() => lookup.start(miss.code, miss.format)}
          />
        )}
        <Button
          kind={failed ? "secondary" : "primary"}
          label={t("scanner.create")}
          onPress={onCreate}
        />
        <Button
          kind="quiet"
          label={t("scanner.another")}
          disabled={lookup.busy}
          onPress={lookup.dismissMiss}
        />
      </EmptyState>
    </Page>
  );
}

const styles = StyleSheet.create({
  code: { marginBottom: space.md },
});
