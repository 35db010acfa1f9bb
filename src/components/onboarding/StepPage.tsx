import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, corners, space } from "@/constants/theme";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import AppText from "@/src/components/ui/AppText";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import { t } from "@/src/i18n";

const steps = ["body", "habits", "targets"] as const;

type Props = {
  step: (typeof steps)[number];
  onNext: () => void;
  onSkip?: () => void;
  children: ReactNode;
};

export default function StepPage({ step, onNext, onSkip, children }: Props): ReactNode {
  const dots = (
    <View
      accessible
      aria-label={t("onboarding.step", { step: steps.indexOf(step) + 1, steps: steps.length })}
      style={styles.dots}
    >
      {steps.map((each) => (
        <View key={each} style={[styles.dot, each === step && styles.current]} />
      ))}
    </View>
  );
  return (
    <Page
      header={
        <TopBar
          title={dots}
          actions={onSkip && <Button kind="quiet" label={t("actions.skip")} onPress={onSkip} />}
        />
      }
      footer={
        <Button
          label={t(step === steps.at(-1) ? "onboarding.finish" : "actions.next")}
          onPress={onNext}
        />
      }
    >
      <View>
        <AppText role="heading" variant="title">
          {t(`onboarding.${step}Title`)}
        </AppText>
        <Note>{t(`onboarding.${step}Message`)}</Note>
      </View>
      {children}
    </Page>
  );
}

const styles = StyleSheet.create({
  dots: { flexDirection: "row", gap: space.sm, marginLeft: space.xs },
  dot: { width: 8, height: 8, borderRadius: corners.round, backgroundColor: colors.track },
  current: { width: 24, backgroundColor: colors.accent },
});
