import fc from "fast-check";
import { createRequestBudget } from "@/src/features/foods/requestBudget";

function spentOut(at) {
  const budget = createRequestBudget();
  for (let search = 0; search < 10; search++) budget.spend("search", new Date(at));
  return budget;
}

it.each([
  [10, "search"],
  [15, "product"],
  [4, "typingPause"],
])("grants at most %i of %s in any minute", (most, allowance) => {
  fc.assert(
    fc.property(fc.array(fc.nat(180_000), { minLength: 60 }), (moments) => {
      const budget = createRequestBudget();
      const granted = moments
        .sort((a, b) => a - b)
        .filter((at) => budget.spend(allowance, new Date(at)));
      const spans = granted.slice(most).map((at, index) => at - granted[index]);
      expect(Math.min(...spans)).toBeGreaterThan(60_000);
    }),
  );
});

it("grants again after a minute", () => {
  expect(spentOut(0).spend("search", new Date(60_001))).toBe(true);
});

it("grants again when the clock is set back an hour", () => {
  expect(spentOut(3_600_000).spend("search", new Date(0))).toBe(true);
});

it("still reads products when the searches are spent", () => {
  expect(spentOut(0).spend("product", new Date(0))).toBe(true);
});
