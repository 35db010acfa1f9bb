import { oneDay } from "@/src/features/days/calendar";
import { listDrinks, type Drink } from "@/src/features/water/drinks";
import type { WaterProgress } from "@/src/features/water/waterProgress";
import { t } from "@/src/i18n";
import { defaultContainers, type Containers } from "@/src/records/containers";
import type { Day, Draft } from "@/src/records/fields";
import type { WaterEntry } from "@/src/records/waterEntry";
import { readDated } from "@/src/storage/datedRecords";
import { readFoodEntries } from "@/src/storage/foodEntries";
import { readWaterByDay, waterTopics } from "@/src/storage/waterEntries";
import { useFormats } from "./useFormats";
import { useDayPlan } from "./useGoals";
import { useRecord } from "./useRecord";
import { useRecordActions } from "./useRecordActions";
import { useRuntime } from "./useRuntime";
import { useStored } from "./useStored";

export function useContainers(): Draft<Containers> | undefined {
  const containers = useRecord("containers", defaultContainers.id);
  return containers === null ? defaultContainers : containers;
}

export function useDrinks(day: Day): Drink[] | undefined {
  return useStored(["drinks", day], waterTopics, async (sql) =>
    listDrinks(await readDated(sql, "waterEntry", oneDay(day)), await readFoodEntries(sql, day)),
  );
}

export function useWaterProgress(day: Day): WaterProgress | undefined {
  const goalMl = useDayPlan(day)?.waterGoalMl;
  const drunkMl = useStored(["waterDrunk", day], waterTopics, async (sql) => {
    const totals = await readWaterByDay(sql, oneDay(day));
    return totals[day] ?? 0;
  });
  return goalMl === undefined || drunkMl === undefined ? undefined : { drunkMl, goalMl };
}

export function useLogWater(date: Day): (kind: WaterEntry["kind"], ml: number) => Promise<void> {
  const { clock, haptics, ids } = useRuntime().device;
  const { save, announceAdded } = useRecordActions("waterEntry");
  const formats = useFormats();
  return async (kind, ml) => {
    haptics.tick();
    const id = ids.next();
    await save({ id, date, time: clock.now().toISOString(), ml, kind });
    announceAdded([id], t("water.added", { amount: formats.amount(ml, formats.volume) }));
  };
}
