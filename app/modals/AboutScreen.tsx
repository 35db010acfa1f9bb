import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "@/constants/theme";
import Page from "@/src/components/layout/Page";
import TopBar from "@/src/components/navigation/TopBar";
import AppText from "@/src/components/ui/AppText";
import BrandMark from "@/src/components/ui/BrandMark";
import LinkRow from "@/src/components/ui/LinkRow";
import Note from "@/src/components/ui/Note";
import RowContent from "@/src/components/ui/RowContent";
import RowGroup from "@/src/components/ui/RowGroup";
import { appVersion, contact } from "@/src/config/app";
import { OPEN_FOOD_FACTS_SITE } from "@/src/config/sources";
import { useRuntime } from "@/src/hooks/useRuntime";
import { t } from "@/src/i18n";

const sections = [
  { caption: "stored", topics: ["diary", "sensors"] },
  { caption: "sent", topics: ["lookups", "account", "backups", "exports"] },
] as const;

const credits = [
  { topic: "openFoodFacts", url: OPEN_FOOD_FACTS_SITE },
  { topic: "licence", url: "https://opendatacommons.org/licenses/odbl/1-0/" },
  { topic: "usda", url: "https://fdc.nal.usda.gov" },
] as const;

export default function AboutScreen(): ReactNode {
  const { cloud, links } = useRuntime().device;
  return (
    <Page header={<TopBar title={t("about.title")} />}>
      <View style={styles.brand}>
        <BrandMark size={56} />
        <AppText variant="title">{t("appName")}</AppText>
        <Note>{t("about.version", { version: appVersion })}</Note>
        <AppText centered>{t("about.promise")}</AppText>
      </View>
      {sections.map(({ caption, topics }) => (
        <RowGroup key={caption} caption={t(`about.${caption}`)}>
          {topics
            .filter((topic) => topic !== "account" || cloud)
            .map((topic) => (
              <RowContent
                key={topic}
                title={t(`about.${topic}.title`)}
                subtitle={t(`about.${topic}.text`)}
              />
            ))}
        </RowGroup>
      ))}
      <RowGroup caption={t("about.credits")}>
        {credits.map(({ topic, url }) => (
          <LinkRow
            key={topic}
            title={t(`about.${topic}.title`)}
            subtitle={t(`about.${topic}.text`)}
            onPress={() => links.openUrl(url)}
          />
        ))}
      </RowGroup>
      {contact && <Note>{t("about.contact", { contact })}</Note>}
    </Page>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: "center", gap: space.xs },
});
