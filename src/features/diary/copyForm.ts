import { z } from "zod";
import { shiftDay } from "@/src/features/days/calendar";
import type { FormModel } from "@/src/features/forms/fields";
import { daySchema, type Day } from "@/src/records/fields";
import { meals, type MealSlot } from "@/src/records/foodEntry";

/** Without a meal, each entry keeps its own. */
export type CopyTarget = Pick<MealSlot, "date"> & Partial<MealSlot>;

/** Today's food is most often copied to tomorrow, and any other day's to today. */
export function copyForm(source: MealSlot, today: Day): FormModel<MealSlot, MealSlot> {
  return {
    schema: z.object({ date: daySchema, meal: z.enum(meals) }),
    initial: { date: source.date === today ? shiftDay(today, 1) : today, meal: source.meal },
  };
}
