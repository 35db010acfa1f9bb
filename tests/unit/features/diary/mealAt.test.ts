import { mealAt } from "@/src/features/diary/mealAt";

it.each([
  ["03:59", "snacks"],
  ["04:00", "breakfast"],
  ["11:00", "lunch"],
  ["15:00", "snacks"],
  ["17:00", "dinner"],
  ["22:00", "snacks"],
])("takes %s for %s", (time, meal) => {
  expect(mealAt(new Date(`2027-01-07T${time}`))).toBe(meal);
});
