import { autoWaterGoal } from "@/src/features/goals/waterGoal";

it.each([
  [60, "moderate", 0, 2000],
  [80, "moderate", 0, 2650],
  [75, "light", 0, 2500],
  [60, "active", 0, 2500],
  [60, "sedentary", 9999, 2000],
  [60, "sedentary", 10_000, 2250],
  [60, "sedentary", 15_000, 2500],
  [30, "sedentary", 10_000, 1500],
  [150, "active", 0, 4500],
  [undefined, "active", 0, 2000],
])("gives %s kg, %s, %i steps a goal of %i ml", (weightKg, activityLevel, steps, ml) => {
  expect(autoWaterGoal({ weightKg, activityLevel, steps })).toBe(ml);
});
