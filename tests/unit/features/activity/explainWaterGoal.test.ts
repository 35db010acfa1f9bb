import { explainWaterGoal } from "@/src/features/activity/explainWaterGoal";
import { planDay } from "@/src/features/goals/dayPlan";
import { defaultGoals } from "@/src/features/goals/suggestTargets";
import { createFormats } from "@/src/features/numbers/formats";
import { TODAY } from "@/tests/support/dates";
import { englishRegion } from "@/tests/support/diary";

function explain({ kg, steps = 0, units = "metric", ...goals }) {
  const plan = planDay(TODAY, {
    goals: [{ ...defaultGoals, ...goals }],
    weights: kg ? [{ date: TODAY, kg }] : [],
    activity: [{ date: TODAY, steps }],
  });
  return explainWaterGoal(plan, createFormats(units, englishRegion));
}

it.each([
  [{ kg: 60, steps: 9999 }, "2000 ml for your weight"],
  [{ kg: 60, activityLevel: "active" }, "2000 ml for your weight + 500 ml for being active"],
  [
    { kg: 60, steps: 15_000, units: "imperial" },
    "67.6 fl oz for your weight + 16.9 fl oz for 15,000 steps",
  ],
  [{ kg: 40 }, "1300 ml for your weight, raised to the minimum of 1500 ml"],
  [{ kg: 150 }, "4950 ml for your weight, held to the maximum of 4500 ml"],
  [{}, "A standard goal, until you add your weight"],
  [{ kg: 60, waterAuto: false }, "A goal that you set yourself"],
])("explains %j", (day, explanation) => {
  expect(explain(day)).toBe(explanation);
});
