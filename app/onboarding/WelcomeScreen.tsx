import { useNavigation } from "@react-navigation/native";
import { HandHeartIcon } from "phosphor-react-native/src/icons/HandHeart";
import { LightningIcon } from "phosphor-react-native/src/icons/Lightning";
import { WifiSlashIcon } from "phosphor-react-native/src/icons/WifiSlash";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { colors, space } from "@/constants/theme";
import HaveAccountButton from "@/src/components/account/HaveAccountButton";
import RestoreButton from "@/src/components/data/RestoreButton";
import Page from "@/src/components/layout/Page";
import AppText from "@/src/components/ui/AppText";
import BrandMark from "@/src/components/ui/BrandMark";
import Button from "@/src/components/ui/Button";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useSetUpDiary } from "@/src/hooks/useProfile";
import { t } from "@/src/i18n";

const promises = [
  { Glyph: LightningIcon, text: t("onboarding.quick") },
  { Glyph: WifiSlashIcon, text: t("onboarding.offline") },
  { Glyph: HandHeartIcon, text: t("onboarding.kind") },
];

export default function WelcomeScreen(): ReactNode {
  const navigation = useNavigation();
  const setUpDiary = useSetUpDiary();
  return (
    <Page>
      <View style={styles.hero}>
        <BrandMark size={88} />
        <AppText role="heading" variant="hero">
          {t("appName")}
        </AppText>
        <AppText color="muted" centered>
          {t("onboarding.tagline")}
        </AppText>
        <View style={styles.promises}>
          {promises.map(({ Glyph, text }) => (
            <View key={text} style={styles.promise}>
              <Glyph size={20} weight="fill" color={colors.accent} />
              <AppText variant="small">{text}</AppText>
            </View>
          ))}
        </View>
      </View>
      <Button label={t("onboarding.start")} onPress={() => navigation.navigate("BodyStep")} />
      <Button
        kind="secondary"
        label={t("onboarding.skipAll")}
        onPress={() => reportFailure(setUpDiary())}
      />
      <View style={styles.returning}>
        <HaveAccountButton />
        <RestoreButton />
      </View>
    </Page>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingVertical: space.lg,
  },
  returning: { flexDirection: "row", flexWrap: "wrap", justifyContent: "space-evenly" },
  promises: { maxWidth: "100%", gap: space.md, marginTop: space.xl },
  promise: { flexDirection: "row", alignItems: "center", gap: space.md },
});
