import fc from "fast-check";
import {
  labelField,
  labelStyles,
  restyleLabel,
  startingLabel,
} from "@/src/features/foods/labelField";
import { createFormats } from "@/src/features/numbers/formats";
import { aFood, englishRegion } from "@/tests/support/diary";

const formats = createFormats("metric", englishRegion);

function read(heading, figures, start = {}) {
  const label = startingLabel(start, formats);
  const typed = { ...label, ...heading, figures: { ...label.figures, ...figures } };
  const { data, error } = labelField(start, formats).safeParse(typed);
  return data?.per100 ?? error.issues.map(({ path, message }) => `${path.at(-1)}: ${message}`);
}

it("scales a serving's figures to 100", () => {
  const per100 = read({ basis: "perServing", servingSize: "40" }, { kcal: "150", fatG: "2,5" });
  expect(per100).toMatchObject({ kcal: 375, fatG: 6.25 });
});

it("turns kJ into kcal", () => {
  expect(read({ energy: "kJ" }, { kcal: "1046" }).kcal).toBe(250);
});

it("turns salt into sodium", () => {
  expect(read({ mineral: "salt" }, { kcal: "1", sodiumMg: "1.2" }).sodiumMg).toBe(480);
});

it("needs a size for figures per serving", () => {
  expect(read({ basis: "perServing" }, { kcal: "150" })).toEqual([
    "servingSize: Enter the serving size first.",
  ]);
});

it("states a limit for the serving", () => {
  expect(read({ basis: "perServing", servingSize: "20" }, { kcal: "400" })).toEqual([
    "kcal: Enter 0 to 180 kcal.",
  ]);
});

it("takes a blank macro of an own food as 0", () => {
  expect(read({}, { kcal: "40" })).toEqual({ kcal: 40, proteinG: 0, carbG: 0, fatG: 0 });
});

it("asks for a macro that a product lacks", () => {
  const product = { source: "database", per100: { kcal: 240, proteinG: 6, fatG: 22 } };
  expect(read({}, {}, product)).toEqual(["carbG: Enter a number."]);
});

it("keeps a typed figure when the label's style changes", () => {
  const blank = startingLabel({}, formats);
  const typed = { ...blank, figures: { ...blank.figures, kcal: "1500" } };
  expect(restyleLabel(typed, { energy: "kJ" }, {}, formats).figures.kcal).toBe("1500");
});

it("saves an untouched food unchanged, however its label was restyled", () => {
  const changes = Object.entries(labelStyles).flatMap(([name, options]) =>
    options.map((option) => ({ [name]: option })),
  );
  const upTo = (max) =>
    fc.integer({ min: 1, max: max * 1000 }).map((thousandths) => thousandths / 1000);
  const foods = fc
    .record({
      servingSize: fc.option(upTo(500), { nil: undefined }),
      per100: fc.record({ kcal: upTo(900), sodiumMg: upTo(4000) }),
    })
    .map(aFood);
  fc.assert(
    fc.property(foods, fc.array(fc.constantFrom(...changes)), (food, restyles) => {
      let label = startingLabel(food, formats);
      for (const change of restyles) label = restyleLabel(label, change, food, formats);
      fc.pre(label.basis === "per100" || food.servingSize !== undefined);
      expect(labelField(food, formats).parse(label)).toEqual({
        per100: food.per100,
        servingSize: food.servingSize,
      });
    }),
  );
});
