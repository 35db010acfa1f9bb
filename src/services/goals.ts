import { dayOf } from "@/src/features/days/calendar";
import type { Draft } from "@/src/records/fields";
import { goalsKey, type Goals } from "@/src/records/goals";
import type { Transaction } from "@/src/storage/database";
import { saveRecords } from "@/src/storage/records";
import { readDayPlan } from "./dayPlans";

export type GoalChanges = Partial<Omit<Draft<Goals>, "id" | "startDate" | "deleted">>;

/** Changes goals from today on. Earlier days keep the goals that they had. */
export async function changeGoals(tx: Transaction, changes: GoalChanges): Promise<void> {
  const today = dayOf(tx.now);
  const { goals } = await readDayPlan(tx, today);
  const keys = Object.keys(changes) as (keyof GoalChanges)[];
  if (keys.every((key) => changes[key] === goals[key])) return;
  await saveRecords(tx, "goals", [{ ...goals, ...changes, ...goalsKey(today) }]);
}
