import * as fc from "fast-check";
import { readFigure } from "@/src/features/forms/readFigure";
import { createFormats } from "@/src/features/numbers/formats";
import { measures } from "@/src/features/numbers/measures";
import { limits } from "@/src/records/limits";
import { usRegion } from "@/tests/support/diary";

const formats = createFormats("imperial", usRegion);

it.each([
  [measures.lb, limits.weightKg, { min: 441, max: 8818 }],
  [measures.flOz, limits.drinkMl, { min: 4, max: 1014 }],
])("shows any imperial figure as it was typed (%#)", (measure, range, tenths) => {
  fc.assert(
    fc.property(fc.integer(tenths), (count) => {
      const typed = String(count / 10);
      expect(formats.figure(readFigure(typed, { measure, range }, formats).value, measure)).toBe(
        typed,
      );
    }),
  );
});

it("gives an untouched value back exactly", () => {
  fc.assert(
    fc.property(fc.integer(limits.drinkMl), (initial) => {
      const rule = { measure: measures.flOz, range: limits.drinkMl, initial };
      expect(readFigure(formats.figure(initial, measures.flOz), rule, formats)).toEqual({
        value: initial,
      });
    }),
  );
});

it("names both readings of an ambiguous figure in forms that it accepts", () => {
  const { problem } = readFigure("1.125", { measure: measures.ml, range: limits.drinkMl }, formats);
  expect(problem).toBe("Do you mean 1125 or 1.1250? Type it that way.");
});
