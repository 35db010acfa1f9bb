import { useNavigation } from "@react-navigation/native";
import { useDeferredValue, useState, type ReactNode } from "react";
import Page from "@/src/components/layout/Page";
import Averages from "@/src/components/progress/Averages";
import BurnCard from "@/src/components/progress/BurnCard";
import GoalChart from "@/src/components/progress/GoalChart";
import MacroChart from "@/src/components/progress/MacroChart";
import RangeHeader from "@/src/components/progress/RangeHeader";
import WeightChart from "@/src/components/progress/WeightChart";
import { measureBurn } from "@/src/features/progress/measuredBurn";
import { ranges, type ProgressDay } from "@/src/features/progress/progressDays";
import { useToday } from "@/src/hooks/useDays";
import { useProgress } from "@/src/hooks/useProgress";
import { selectDay } from "@/src/stores/dayStore";

export default function ProgressScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const history = useProgress();
  const [range, setRange] = useState<number>(ranges[0]);
  // The control answers a tap at once, and the charts follow when they are drawn.
  const drawnRange = useDeferredValue(range);
  const days = history?.slice(-drawnRange);
  const latestKg = history?.flatMap(({ weightKg }) => weightKg ?? []).at(-1);

  function openDiary({ day }: ProgressDay): void {
    selectDay(day);
    navigation.navigate("Tabs", { screen: "Today" });
  }

  function openWater({ day }: ProgressDay): void {
    navigation.navigate("Tabs", { screen: "Water", params: day === today ? {} : { day } });
  }

  function openWeight({ day, weightKg }: ProgressDay): void {
    navigation.navigate("AddWeight", { date: day, kg: weightKg, editing: weightKg !== undefined });
  }

  return (
    <Page header={<RangeHeader range={range} today={today} onChange={setRange} />}>
      {history && days && (
        <>
          <Averages days={days} />
          <GoalChart of="kcal" days={days} onOpen={openDiary} />
          <MacroChart days={days} onOpen={({ day }) => navigation.navigate("Breakdown", { day })} />
          <GoalChart of="waterMl" days={days} onOpen={openWater} />
          <WeightChart
            days={days}
            onOpen={openWeight}
            onAdd={() => navigation.navigate("AddWeight", { date: today, kg: latestKg })}
            onOpenHistory={() => navigation.navigate("WeightHistory")}
          />
          <BurnCard burn={measureBurn(history)} />
        </>
      )}
    </Page>
  );
}
