import { daysBetween, startOf } from "@/src/features/days/calendar";
import { measureOut } from "@/src/features/diary/entries";
import { roundTo } from "@/src/features/numbers/arithmetic";
import { activityKey } from "@/src/records/activityDay";
import type { Day } from "@/src/records/fields";
import { meals, type Meal } from "@/src/records/foodEntry";
import type { DraftOf } from "@/src/records/kinds";
import { weightKey } from "@/src/records/weightEntry";
import { addMinutes } from "date-fns/addMinutes";
import { sampleMenu } from "./foods";

export const dailyKinds = ["foodEntry", "waterEntry", "weightEntry", "activityDay"] as const;

type SampleDay = { [Kind in (typeof dailyKinds)[number]]: DraftOf[Kind][] };

const mealHours: Record<Meal, number> = { breakfast: 8, lunch: 13, dinner: 19, snacks: 16 };

/** Numbers from 0 to 1 that are the same for the same date. */
function randomFor(date: Day): () => number {
  let state = Date.parse(date) / 86_400_000;
  return () => {
    state = Math.abs(Math.sin(state) * 43_758.5453);
    return state % 1;
  };
}

/** About 22 records. Today is half done, and a day now and then was not logged at all. */
export function sampleDay(date: Day, today: Day): SampleDay {
  const random = randomFor(date);
  const daysAgo = daysBetween(date, today);
  const at = (minutes: number): string => addMinutes(startOf(date), minutes).toISOString();
  if (daysAgo > 7 && random() < 0.04)
    return { foodEntry: [], waterEntry: [], weightEntry: [], activityDay: [] };

  const foodEntry = meals.slice(0, daysAgo === 0 ? 2 : 4).flatMap((meal) => {
    const menu = sampleMenu[meal];
    const first = Math.floor(random() * menu.length);
    return [...menu, ...menu].slice(first, first + 3).map((food, index) => {
      const amount = Math.round(((food.servingSize ?? 100) * (0.65 + random() * 0.5)) / 5) * 5;
      const id = `sample-${date}-${meal}-${index}`;
      const createdAt = at(mealHours[meal] * 60 + index);
      return {
        id,
        date,
        meal,
        createdAt,
        ...measureOut(food.id, food, { amount, unit: food.baseUnit }),
      };
    });
  });

  const drinks = daysAgo === 0 ? 4 : 6 + Math.floor(random() * 6);
  const waterEntry = Array.from({ length: drinks }, (_, index) => ({
    id: `sample-${date}-drink-${index}`,
    date,
    time: at(450 + index * 75 + Math.floor(random() * 30)),
    ...(index === 2 ? { kind: "bottle" as const, ml: 500 } : { kind: "glass" as const, ml: 250 }),
  }));

  const kg = roundTo(72 + 3 * Math.sin(daysAgo / 90) + random() * 0.8 - 0.4, 1);
  const steps = Math.round(3000 + random() * 9000);
  return {
    foodEntry,
    waterEntry,
    weightEntry: random() < 0.8 ? [{ ...weightKey(date), kg }] : [],
    activityDay: [{ ...activityKey(date), steps, kcalBurned: Math.round(steps / 24) }],
  };
}
