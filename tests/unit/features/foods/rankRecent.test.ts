import { rankRecent } from "@/src/features/foods/rankRecent";
import { TODAY, YESTERDAY } from "@/tests/support/dates";

const use = (foodId, date, meal = "breakfast") => ({
  id: `${foodId}-${date}-${meal}`,
  foodId,
  date,
  meal,
});
const rank = (...uses) => rankRecent(uses, { date: TODAY, meal: "breakfast" });
const namesOf = (uses) => uses.map(({ foodId }) => foodId);

it("puts this meal's foods before those of other meals", () => {
  expect(namesOf(rank(use("stew", TODAY, "dinner"), use("oats", "2027-01-01")))).toEqual([
    "oats",
    "stew",
  ]);
});

it("puts a habit before a food eaten once since", () => {
  const ranked = rank(
    use("waffle", YESTERDAY),
    use("oats", "2027-01-05"),
    use("oats", "2027-01-04"),
  );
  expect(namesOf(ranked)).toEqual(["oats", "waffle"]);
});

it("lets an old habit fade", () => {
  const ranked = rank(
    use("waffle", YESTERDAY),
    use("oats", "2026-12-02"),
    use("oats", "2026-12-01"),
  );
  expect(namesOf(ranked)).toEqual(["waffle", "oats"]);
});

it("takes the amount from this meal's last use", () => {
  const atBreakfast = use("milk", "2027-01-05");
  expect(rank(use("milk", YESTERDAY, "dinner"), atBreakfast)).toEqual([atBreakfast]);
});
