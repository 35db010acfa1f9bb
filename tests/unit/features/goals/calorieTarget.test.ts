import * as fc from "fast-check";
import { calorieTarget } from "@/src/features/goals/calorieTarget";

const person = {
  sex: "male",
  age: 40,
  heightCm: 180,
  weightKg: 80,
  activityLevel: "sedentary",
  goalType: "maintain",
};

it.each([
  [{}, 2076],
  [{ sex: "female" }, 1877],
  [{ sex: "unspecified" }, 1976],
  [{ activityLevel: "light" }, 2379],
  [{ activityLevel: "moderate" }, 2682],
  [{ activityLevel: "active" }, 2984],
  [{ goalType: "lose" }, 1576],
  [{ goalType: "gain" }, 2376],
])("follows Mifflin–St Jeor for %j", (change, kcal) => {
  expect(calorieTarget({ ...person, ...change })).toBe(kcal);
});

it.each(["age", "heightCm", "weightKg"])("is 2000 without %s", (field) => {
  expect(calorieTarget({ ...person, goalType: "lose", [field]: undefined })).toBe(2000);
});

it("stays from 1200 to 4000 for any body", () => {
  const body = fc.record({
    age: fc.integer({ min: 13, max: 120 }),
    heightCm: fc.integer({ min: 90, max: 250 }),
    weightKg: fc.integer({ min: 20, max: 400 }),
  });
  fc.assert(
    fc.property(body, (measured) => {
      const kcal = calorieTarget({ ...person, ...measured });
      expect(kcal).toBeGreaterThanOrEqual(1200);
      expect(kcal).toBeLessThanOrEqual(4000);
    }),
  );
});
