import { readDiaryCsv } from "@/src/features/import/readDiaryCsv";
import {
  cronometerServings,
  cronometerSummary,
  csv,
  loseItFoods,
  loseItWeights,
  myFitnessPalMeals,
} from "@/tests/support/dataFiles";

const foods = (...rows) => readDiaryCsv(csv("Date,Name,Meal,Units,Calories", ...rows));

describe("food logs", () => {
  it("makes one totals-only entry of each MyFitnessPal meal", () => {
    expect(readDiaryCsv(myFitnessPalMeals).foodEntries).toMatchObject([
      { date: "2027-01-06", meal: "breakfast", name: "Breakfast total", kcal: 381 },
      {
        meal: "dinner",
        kcal: 1800,
        proteinG: 84,
        carbG: 210.5,
        fatG: 66,
        fibreG: 11,
        sugarG: 30,
        satFatG: 21,
        sodiumMg: 1950,
      },
    ]);
  });

  it("takes Cronometer's carbs and sugars, not its net carbs and added sugars", () => {
    expect(readDiaryCsv(cronometerServings).foodEntries).toMatchObject([
      { name: "Pear, Raw", meal: "lunch", kcal: 101, carbG: 27.1, sugarG: 17.4 },
    ]);
  });

  it("makes one entry a day of Cronometer's daily summary", () => {
    expect(readDiaryCsv(cronometerSummary).foodEntries).toMatchObject([
      { date: "2027-01-04", name: "Day's total", kcal: 1980 },
      { date: "2027-01-05", kcal: 101 },
    ]);
  });

  it("does not add a day's total to its meals", () => {
    const read = readDiaryCsv(
      csv("Date,Group,Energy (kcal)", "2027-01-04,Lunch,700", "2027-01-04,Total,700"),
    );
    expect(read).toMatchObject({
      foodEntries: [{ meal: "lunch" }],
      skipped: [{ line: 3, reason: "total" }],
    });
  });

  it("leaves out what was deleted in Lose It", () => {
    expect(readDiaryCsv(loseItFoods, { dateOrder: "monthFirst" })).toMatchObject({
      foodEntries: [{ kcal: 310 }, { kcal: 1240, sodiumMg: 2100 }],
      skipped: [{ line: 4, reason: "deleted" }],
    });
  });

  it("keeps n/a unknown, not zero", () => {
    const [muesli] = readDiaryCsv(loseItFoods, { dateOrder: "monthFirst" }).foodEntries;
    expect(muesli).not.toHaveProperty("sodiumMg");
  });

  it.each(["2027-01-04,Rowing,Exercise,Each,-250", "2027-01-04,Rowing,Cardio,minutes,250"])(
    "does not take the exercise %s for food",
    (row) =>
      expect(foods(row)).toMatchObject({ foodEntries: [], skipped: [{ reason: "exercise" }] }),
  );

  it.each([
    ["LUNCH", "lunch"],
    ["Late breakfast", "breakfast"],
    ["Supper", "dinner"],
    ["After dinner", "snacks"],
    ["Meal 5", "snacks"],
  ])("puts the meal %s under %s", (name, meal) => {
    expect(foods(`2027-01-04,Pear,${name},Each,100`).foodEntries).toMatchObject([{ meal }]);
  });

  it.each(["Energy (kJ)", "Kilojoules"])("converts a column headed %s", (heading) => {
    const { foodEntries } = readDiaryCsv(csv(`Date,Meal,${heading}`, "2027-01-04,Lunch,1500"));
    expect(foodEntries).toMatchObject([{ kcal: 359 }]);
  });

  it("shortens a long name without cutting an emoji in half", () => {
    const [{ name }] = foods(`2027-01-04,${"a".repeat(199)}🍐,Lunch,Each,100`).foodEntries;
    expect(name).toBe("a".repeat(199));
  });
});

describe("ids", () => {
  const pear = "2027-01-04,Pear,Lunch,Each,100";

  it("keeps two identical rows apart", () => {
    const [first, second] = foods(pear, pear).foodEntries;
    expect(first.id).not.toBe(second.id);
  });

  it("gives a row the same id in a longer export, and in every release", () => {
    const { foodEntries } = foods("2027-01-04,Soup,Lunch,Each,200", pear);
    expect(foodEntries[1].id).toBe("import-2027-01-04-1i1fkyi-1");
  });

  it("knows a meal again whose total has grown", () => {
    const [, before] = readDiaryCsv(myFitnessPalMeals).foodEntries;
    const [, after] = readDiaryCsv(myFitnessPalMeals.replace("1800.0", "1950.0")).foodEntries;
    expect(after.id).toBe(before.id);
  });
});

describe("weights", () => {
  it("asks for a unit that the file does not name, and reads nothing until then", () => {
    expect(readDiaryCsv(loseItWeights)).toMatchObject({
      weightEntries: [],
      questions: [{ about: "weightUnit", example: "165.0" }],
    });
  });

  it("converts from the answered unit", () => {
    expect(readDiaryCsv(loseItWeights, { weightUnit: "lb" }).weightEntries).toEqual([
      { id: "weight-2026-12-24", date: "2026-12-24", kg: 74.84 },
    ]);
  });

  it.each([
    ["the header", csv("Date,Weight (lbs)", "2027-01-04,165")],
    ["the cell", csv("Date,Weight", "2027-01-04,165 lb")],
    ["a column", csv("Day,Metric,Unit,Amount", "2027-01-04,Weight (Withings),lbs,165")],
  ])("trusts a unit in %s over an answer", (_, text) => {
    expect(readDiaryCsv(text, { weightUnit: "kg" }).weightEntries).toMatchObject([{ kg: 74.84 }]);
  });

  it("passes over other measurements without listing them", () => {
    const text = csv(
      "Day,Metric,Unit,Amount",
      "2027-01-04,Heart Rate,bpm,62",
      "2027-01-04,Lean Weight,kg,55",
    );
    expect(readDiaryCsv(text)).toMatchObject({ weightEntries: [], skipped: [] });
  });

  it("keeps a day's first weight", () => {
    expect(readDiaryCsv(csv("Date,Weight (kg)", "2027-01-04,70", "2027-01-04,71"))).toMatchObject({
      weightEntries: [{ kg: 70 }],
      skipped: [{ line: 3, reason: "secondWeight" }],
    });
  });
});

describe("what cannot be read", () => {
  it.each([
    ["2027-02-30,Pear,Lunch,Each,100", { reason: "notDate", cell: "2027-02-30" }],
    ["Total,,,,100", { reason: "notDate", cell: "Total" }],
    [",,,,kcal", { reason: "notDate" }],
    ["2027-01-04,Pear,Lunch,Each,", { reason: "noCalories" }],
    ["2027-01-04,Pear,Lunch,Each,#VALUE!", { reason: "notNumber", cell: "#VALUE!" }],
    ["2027-01-04,Pear,Lunch,Each,-100", { reason: "outOfRange", cell: "-100" }],
    ["2027-01-04,Pear,Lunch,Each,100 oz", { reason: "unknownUnit", cell: "oz" }],
    ["2027-01-04,Pear,Lunch,Each,1,200", { reason: "misaligned" }],
  ])("skips the row %s and says why", (row, skip) => {
    expect(foods(row)).toMatchObject({ foodEntries: [], skipped: [{ line: 2, ...skip }] });
  });

  it("counts lines as an editor does, past blank ones and breaks in a name", () => {
    const { skipped } = foods(
      '2027-01-04,"Pear\ntart",Lunch,Each,300',
      "",
      "2027-01-04,Tea,Lunch,Each,",
    );
    expect(skipped).toMatchObject([{ line: 5 }]);
  });

  it("skips a last row that breaks off", () => {
    const cut = myFitnessPalMeals.slice(0, myFitnessPalMeals.indexOf("1800") + 2);
    expect(readDiaryCsv(cut).skipped).toEqual([{ line: 3, reason: "misaligned" }]);
  });

  it.each([
    ["", /is empty/],
    [csv("Date,Payee,Amount", "2027-01-04,Grocer,12.50"), /columns aren't those/],
    [csv("Day,Group,Food Name,Amount", "2027-01-04,Lunch,Pear,1"), /no Calories or Energy column/],
    [csv("Date,Exercise Name,Weight,Reps", "2027-01-04,Squat,80,5"), /weights lifted/],
    [
      csv("Date,Meal,Calories", '2027-01-04,"Lunch,500', "2027-01-05,Lunch,600"),
      /line 2 is never closed/,
    ],
  ])("refuses the file %j with its cause", (text, cause) => {
    expect(readDiaryCsv(text)).toMatchObject({
      foodEntries: [],
      problem: expect.stringMatching(cause),
    });
  });
});
