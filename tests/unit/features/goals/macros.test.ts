import * as fc from "fast-check";
import { defaultPercents, macroGrams, macroPercents } from "@/src/features/goals/macros";

it("splits 2000 kcal into 125 g protein, 250 g carbs and 56 g fat", () => {
  expect(macroGrams(2000, defaultPercents)).toEqual({ proteinG: 125, carbG: 250, fatG: 56 });
});

it("reads any split back from its grams", () => {
  const percent = fc.integer({ min: 0, max: 100 });
  fc.assert(
    fc.property(fc.integer({ min: 1200, max: 4000 }), percent, percent, (kcal, proteinG, fatG) => {
      fc.pre(proteinG + fatG <= 100);
      const split = { proteinG, carbG: 100 - proteinG - fatG, fatG };
      expect(macroPercents(macroGrams(kcal, split))).toEqual(split);
    }),
  );
});

it("gives no shares when nothing was eaten", () => {
  expect(macroPercents({})).toEqual({ proteinG: 0, carbG: 0, fatG: 0 });
});
