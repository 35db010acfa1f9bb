import { useNavigation } from "@react-navigation/native";
import type { ReactNode } from "react";
import SessionNotice from "@/src/components/account/SessionNotice";
import CalorieCard from "@/src/components/diary/CalorieCard";
import DayHeader from "@/src/components/diary/DayHeader";
import LogBar from "@/src/components/diary/LogBar";
import MealSection from "@/src/components/diary/MealSection";
import WeekStrip from "@/src/components/diary/WeekStrip";
import Page from "@/src/components/layout/Page";
import WaterCard from "@/src/components/water/WaterCard";
import { mealAt } from "@/src/features/diary/mealAt";
import { totalNutrients } from "@/src/features/diary/nutrients";
import { useSelectedDay, useToday } from "@/src/hooks/useDays";
import { useFoodEntries, useLastMeals, useWeekProgress } from "@/src/hooks/useDiary";
import { useDayPlan } from "@/src/hooks/useGoals";
import { useRuntime } from "@/src/hooks/useRuntime";
import { useContainers, useWaterProgress } from "@/src/hooks/useWater";
import { meals } from "@/src/records/foodEntry";

export default function TodayScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const [day, selectDay] = useSelectedDay();
  const week = useWeekProgress(day);
  const plan = useDayPlan(day);
  const entries = useFoodEntries(day);
  const lastMeals = useLastMeals(day);
  const water = useWaterProgress(day);
  const containers = useContainers();
  const { clock } = useRuntime().device;

  const logWith = (screen: "AddFood" | "Scanner" | "QuickAdd") => () =>
    navigation.navigate(screen, { slot: { date: day, meal: mealAt(clock.now()) } });

  return (
    <Page
      header={<DayHeader day={day} today={today} onSelect={selectDay} />}
      footer={
        <LogBar
          onSearch={logWith("AddFood")}
          onScan={logWith("Scanner")}
          onQuickAdd={logWith("QuickAdd")}
        />
      }
    >
      {/* All at once, so that nothing moves under a finger that is already on its way. */}
      {week && plan && entries && lastMeals && water && containers && (
        <>
          <WeekStrip week={week} selected={day} today={today} onSelect={selectDay} />
          <CalorieCard
            plan={plan}
            eaten={totalNutrients(entries)}
            onPress={() => navigation.navigate("Breakdown", { day })}
          />
          <WaterCard
            day={day}
            water={water}
            containers={containers}
            onOpen={() =>
              navigation.navigate("Tabs", {
                screen: "Water",
                params: { day: day === today ? undefined : day },
              })
            }
          />
          <SessionNotice />
          {meals.map((meal) => (
            <MealSection
              key={meal}
              date={day}
              meal={meal}
              dayEntries={entries}
              lastMeals={lastMeals}
            />
          ))}
        </>
      )}
    </Page>
  );
}
