import { useNavigation } from "@react-navigation/native";
import { ScalesIcon } from "phosphor-react-native/src/icons/Scales";
import { UserIcon } from "phosphor-react-native/src/icons/User";
import type { ReactNode } from "react";
import AccountSection from "@/src/components/account/AccountSection";
import DeleteAllRow from "@/src/components/account/DeleteAllRow";
import ActivityRow from "@/src/components/activity/ActivityRow";
import AboutRow from "@/src/components/data/AboutRow";
import DataSection from "@/src/components/data/DataSection";
import GoalsRow from "@/src/components/goals/GoalsRow";
import Page from "@/src/components/layout/Page";
import TabHeader from "@/src/components/navigation/TabHeader";
import UnitsSwitch from "@/src/components/profile/UnitsSwitch";
import RemindersRow from "@/src/components/reminders/RemindersRow";
import Captioned from "@/src/components/ui/Captioned";
import LinkRow from "@/src/components/ui/LinkRow";
import RowGroup from "@/src/components/ui/RowGroup";
import ContainersRow from "@/src/components/water/ContainersRow";
import { describeProfile } from "@/src/features/profile/describeProfile";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useToday } from "@/src/hooks/useDays";
import { useFormats } from "@/src/hooks/useFormats";
import { useDayPlan } from "@/src/hooks/useGoals";
import { useChangeProfile, useProfile } from "@/src/hooks/useProfile";
import { t } from "@/src/i18n";

export default function SettingsScreen(): ReactNode {
  const navigation = useNavigation();
  const formats = useFormats();
  const profile = useProfile();
  const plan = useDayPlan(useToday());
  const changeProfile = useChangeProfile();
  if (!profile || !plan) return <Page />;

  const weight = plan.weightKg && formats.amount(plan.weightKg, formats.weight);
  return (
    <Page header={<TabHeader title={t("tabs.settings")} />}>
      <RowGroup caption={t("settings.you")}>
        <LinkRow
          icon={UserIcon}
          title={t("profile.title")}
          subtitle={describeProfile(profile, formats)}
          onPress={() => navigation.navigate("Profile", { profile })}
        />
        <GoalsRow plan={plan} onPress={() => navigation.navigate("Goals", { plan })} />
        <LinkRow
          icon={ScalesIcon}
          title={t("weight.add")}
          subtitle={weight ? t("weight.latest", { weight }) : t("weight.none")}
          onPress={() => navigation.navigate("AddWeight", { date: plan.day, kg: plan.weightKg })}
        />
      </RowGroup>
      <RowGroup caption={t("settings.water")}>
        <ContainersRow />
        <RemindersRow />
        <ActivityRow />
      </RowGroup>
      <Captioned caption={t("settings.units")}>
        <UnitsSwitch
          value={profile.units}
          onChange={(units) => reportFailure(changeProfile({ units }))}
        />
      </Captioned>
      <AccountSection />
      <DataSection />
      <RowGroup>
        <AboutRow />
        <DeleteAllRow />
      </RowGroup>
    </Page>
  );
}
