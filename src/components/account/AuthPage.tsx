import type { ReactNode } from "react";
import { StyleSheet } from "react-native";
import { space } from "@/constants/theme";
import FieldError from "@/src/components/form/FieldError";
import Page from "@/src/components/layout/Page";
import HeaderRow from "@/src/components/navigation/HeaderRow";
import TopBar from "@/src/components/navigation/TopBar";
import AppText from "@/src/components/ui/AppText";
import Button from "@/src/components/ui/Button";
import type { AccountRequest } from "@/src/hooks/useAccountRequest";
import { useClearedToast } from "@/src/hooks/useToast";
import { t } from "@/src/i18n";

type Props = {
  heading: string;
  lead: string;
  action: string;
  onAction: () => void;
  request: AccountRequest;
  /** For a step that comes after signing in. It takes the place of Back. */
  onSkip?: () => void;
  children: ReactNode;
};

/** A step of signing in. A refusal shows above the button, where the keyboard cannot hide it. */
export default function AuthPage({
  heading,
  lead,
  action,
  onAction,
  request,
  onSkip,
  children,
}: Props): ReactNode {
  useClearedToast();
  const skip = onSkip && <Button kind="quiet" label={t("account.notNow")} onPress={onSkip} />;
  return (
    <Page
      header={skip ? <HeaderRow actions={skip}>{null}</HeaderRow> : <TopBar />}
      footer={
        <>
          <FieldError message={request.message} />
          <Button label={action} busy={request.busy} onPress={onAction} />
        </>
      }
    >
      <AppText role="heading" variant="hero">
        {heading}
      </AppText>
      <AppText color="muted" style={styles.lead}>
        {lead}
      </AppText>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  lead: { marginBottom: space.sm },
});
