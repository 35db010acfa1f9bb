import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import SessionNotice from "@/src/components/account/SessionNotice";
import CalorieCard from "@/src/components/diary/CalorieCard";
import DayHeader from "@/src/components/diary/DayHeader";
import MealCard from "@/src/components/diary/MealCard";
import WeekStrip from "@/src/components/diary/WeekStrip";
import Page from "@/src/components/layout/Page";
import WaterCard from "@/src/components/water/WaterCard";
import { entryName } from "@/src/features/diary/entries";
import { totalNutrients } from "@/src/features/diary/nutrients";
import { reportFailure } from "@/src/hooks/reportFailure";
import { useSelectedDay, useToday } from "@/src/hooks/useDays";
import { useFoodEntries, useWeekProgress } from "@/src/hooks/useDiary";
import { useDayPlan } from "@/src/hooks/useGoals";
import { useRecordActions } from "@/src/hooks/useRecordActions";
import { meals } from "@/src/records/foodEntry";

export default function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const [day, selectDay] = useSelectedDay();
  const week = useWeekProgress(day);
  const plan = useDayPlan(day);
  const entries = useFoodEntries(day);
  const { remove } = useRecordActions("foodEntry");

  return (
    <Page header={<DayHeader day={day} today={today} onSelect={selectDay} />}>
      {week && plan && entries && (
        <>
          <WeekStrip week={week} selected={day} today={today} onSelect={selectDay} />
          <CalorieCard
            plan={plan}
            eaten={totalNutrients(entries)}
            onPress={() => navigation.navigate("Breakdown", { day })}
          />
          <WaterCard
            day={day}
            onOpen={() =>
              navigation.navigate("Tabs", {
                screen: "Water",
                params: { day: day === today ? undefined : day },
              })
            }
          />
          <SessionNotice />
          {meals.map((meal) => (
            <MealCard
              key={meal}
              meal={meal}
              entries={entries.filter((entry) => entry.meal === meal)}
              onAdd={() => navigation.navigate("AddFood", { slot: { date: day, meal } })}
              onOpen={(entry) => navigation.navigate("EntryEdit", { entry })}
              onDelete={(entry) => reportFailure(remove(entry.id, entryName(entry)))}
            />
          ))}
        </>
      )}
    </Page>
  );
}
