import fc from "fast-check";
import { readDiaryCsv } from "@/src/features/import/readDiaryCsv";
import { recordSchemas } from "@/src/records/kinds";
import {
  cronometerServings,
  cronometerSummary,
  csv,
  loseItFoods,
  loseItWeights,
  myFitnessPalMeals,
} from "@/tests/support/dataFiles";
import { NOW } from "@/tests/support/dates";

const table = [
  ["Date", "Name", "Meal", "Calories", "Fat (g)"],
  ["2027-01-04", '"Pear, raw"', "Lunch", "101.5", "0.3"],
  ["2027-01-15", "Lasagne", "Dinner", "1240", "58"],
];
const join = (rows, delimiter = ",") => csv(...rows.map((row) => row.join(delimiter)));
const clean = join(table);

it.each([
  ["semicolons and decimal commas", join(table, ";").replaceAll(".", ",")],
  ["tabs", join(table, "\t")],
  ["a space after each comma", join(table, ", ")],
  ["a byte-order mark", `\uFEFF${clean.replace("Date", '"Date"')}`],
  ["mixed line ends", clean.replace("\n", "\r").replace("\n", "\r\n")],
  ["no last line end", clean.trimEnd()],
  ["a header in capitals", clean.replace(/.*/, (header) => header.toUpperCase())],
  ["blank rows", clean.replaceAll("\n", "\n,,,,\n \n")],
  ["a title", `sep=,\nMy diary; January\n\n${clean}`],
  ["its columns reversed", join(table.map((row) => [...row].reverse()))],
  ["a comma after each row", clean.replace(/\d\n/g, (end) => `${end.trim()},\n`)],
  ["units in the cells", clean.replace("0.3", "0.3 g").replace("1240", "1240kcal")],
  ["an exponent", clean.replace("1240", "1.240E+03")],
])("reads a file saved with %s as it reads the original", (_, text) => {
  expect(readDiaryCsv(text)).toEqual(readDiaryCsv(clean));
});

describe("dates", () => {
  const read = (dates, answers) =>
    readDiaryCsv(csv("Date,Meal,Calories", ...dates.map((date) => `"${date}",Lunch,500`)), answers);
  const days = (dates, answers) => read(dates, answers).foodEntries.map(({ date }) => date);

  it.each([
    "2027/1/15",
    "20270115",
    "15.01.2027",
    "15-01-2027",
    "1/15/27",
    "15-Jan-27",
    "Friday, January 15, 2027",
    "1/15/2027 11:30 PM",
    "2027-01-15T23:30:00-08:00",
    "46402",
  ])("reads %s as 15 January 2027", (date) => {
    expect(days([date])).toEqual(["2027-01-15"]);
  });

  it("asks when no date settles day against month", () => {
    expect(read(["01/01/2027", "03/02/2027"])).toMatchObject({
      foodEntries: [],
      questions: [{ about: "dateOrder", example: "03/02/2027" }],
    });
  });

  it("asks when the dates contradict each other", () => {
    expect(read(["15/01/2027", "01/16/2027"]).questions).toMatchObject([{ about: "dateOrder" }]);
  });

  it("follows the answer", () => {
    expect(days(["03/02/2027"], { dateOrder: "dayFirst" })).toEqual(["2027-02-03"]);
  });

  it("takes the order from a row that holds no weight", () => {
    const text = csv("Date,Steps,Weight (kg)", "03/02/2027,,70", "14/02/2027,9000,");
    expect(readDiaryCsv(text).weightEntries).toMatchObject([{ date: "2027-02-03" }]);
  });

  it("lets one date settle the order for all", () => {
    expect(days(["03/02/2027", "14/02/2027"])).toEqual(["2027-02-03", "2027-02-14"]);
  });
});

describe("a figure with three digits after its mark", () => {
  const read = (kcal, fat) =>
    readDiaryCsv(csv("Date;Meal;Calories;Fat", `2027-01-04;Lunch;${kcal};${fat}`));

  it.each([
    ["1,240", "4.5", 1240],
    ["1.240", "4,5", 1240],
    ["1.240", "4.5", 1],
    ["190,125", "4,5", 190],
  ])("reads %s beside %s as %d kcal", (kcal, fat, expected) => {
    expect(read(kcal, fat).foodEntries).toMatchObject([{ kcal: expected }]);
  });

  it.each([
    ["1.240", "4"],
    ["1,240", "4,5"],
  ])("does not guess at %s beside %s", (kcal, fat) => {
    expect(read(kcal, fat).skipped).toEqual([{ line: 2, reason: "ambiguousNumber", cell: kcal }]);
  });
});

it("gives only valid records, however a file is garbled", () => {
  const samples = [
    myFitnessPalMeals,
    cronometerServings,
    cronometerSummary,
    loseItFoods,
    loseItWeights,
  ];
  const noise = fc.oneof(
    fc.constantFrom('"', ",", ";", "\n", "-", ".", "e999", "0000", "constructor"),
    fc.string({ unit: "binary" }),
  );
  const edits = fc.array(fc.tuple(fc.nat(300), fc.nat(6), noise), { maxLength: 5 });
  const garble = (text, [at, length, insert]) =>
    text.slice(0, at) + insert + text.slice(at + length);
  const stamp = { deleted: false, updatedAt: NOW.toISOString() };
  const isValid = (kind) => (draft) =>
    recordSchemas[kind].safeParse({ ...draft, ...stamp }).success;

  fc.assert(
    fc.property(fc.constantFrom(...samples), edits, (sample, changes) => {
      const read = readDiaryCsv(changes.reduce(garble, sample), {
        dateOrder: "monthFirst",
        weightUnit: "lb",
      });
      return (
        read.foodEntries.every(isValid("foodEntry")) &&
        read.weightEntries.every(isValid("weightEntry"))
      );
    }),
    { numRuns: 2000 },
  );
});
