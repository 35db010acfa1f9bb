import { useNavigation, type StaticScreenProps } from "@react-navigation/native";
import type { ReactNode } from "react";
import ActivityRow from "@/src/components/activity/ActivityRow";
import Page from "@/src/components/layout/Page";
import TabHeader from "@/src/components/navigation/TabHeader";
import RemindersRow from "@/src/components/reminders/RemindersRow";
import RowGroup from "@/src/components/ui/RowGroup";
import ContainersRow from "@/src/components/water/ContainersRow";
import CustomDrink from "@/src/components/water/CustomDrink";
import DrinkList from "@/src/components/water/DrinkList";
import WaterButtons from "@/src/components/water/WaterButtons";
import WaterGlobe from "@/src/components/water/WaterGlobe";
import WaterGoalParts from "@/src/components/water/WaterGoalParts";
import { nameDay } from "@/src/features/days/dayNames";
import type { Drink } from "@/src/features/water/drinks";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useToday } from "@/src/hooks/useDays";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import { useContainers, useDrinks, useWaterProgress } from "@/src/hooks/useWater";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";

/** It shows today, unless it was opened from another day's water card. */
type Props = StaticScreenProps<{ day?: Day } | undefined>;

export default function WaterScreen({ route }: Props): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const day = route.params?.day ?? today;
  const water = useWaterProgress(day);
  const containers = useContainers();
  const drinks = useDrinks(day);
  const actions = {
    waterEntry: useRecordActions("waterEntry"),
    foodEntry: useRecordActions("foodEntry"),
  };

  function open({ kind, record }: Drink): void {
    if (kind === "waterEntry") navigation.navigate("DrinkEdit", { drink: record });
    else navigation.navigate("EntryEdit", { entry: record });
  }

  return (
    <Page header={<TabHeader title={t("water.title")} detail={nameDay(day, today)} />}>
      {water && containers && drinks && (
        <>
          <WaterGlobe water={water} />
          <WaterGoalParts day={day} />
          <WaterButtons day={day} containers={containers} />
          <CustomDrink day={day} />
          <DrinkList
            drinks={drinks}
            onOpen={open}
            onDelete={({ kind, record, name }) =>
              reportFailure(actions[kind].remove(record.id, name))
            }
          />
          <RowGroup caption={t("water.settings")}>
            <ContainersRow />
            <RemindersRow />
            <ActivityRow />
          </RowGroup>
        </>
      )}
    </Page>
  );
}
