import fc from "fast-check";
import { zipSync } from "fflate";
import { FileRefusal, MAX_FILE_BYTES } from "@/src/features/files/refusal";
import { readDiaryFiles } from "@/src/features/import/readDiaryFiles";
import { unpackCsvFiles } from "@/src/features/import/unpackCsvFiles";
import {
  cronometerServings,
  cronometerSummary,
  csv,
  loseItFoods,
  loseItWeights,
  zipOf,
} from "@/tests/support/dataFiles";

const answered = { dateOrder: "monthFirst", weightUnit: "lb" };
const read = (bytes, answers = answered) =>
  readDiaryFiles(unpackCsvFiles({ name: "export", bytes }), answers);

const loseIt = zipOf({
  "export/food-logs.csv": loseItFoods,
  "export/WEIGHTS.CSV": loseItWeights,
  "export/notes.csv": csv("Date,Title,Body"),
  "__MACOSX/export/._food-logs.csv": loseItFoods.replace("Muesli", "Not food"),
});

it("reads the foods and weights in a ZIP, and passes over the rest", () => {
  expect(read(loseIt)).toMatchObject({
    foodEntries: [{ name: "Muesli" }, { name: "Lasagne, large" }],
    weightEntries: [{ kg: 74.84 }],
    skipped: [{ file: "food-logs.csv", reason: "deleted", lines: [4] }],
    refused: [],
  });
});

it("asks what any of its files leaves open", () => {
  expect(read(loseIt, {}).questions).toMatchObject([
    { about: "dateOrder" },
    { about: "weightUnit" },
  ]);
});

it("uses a daily summary only for the days that have no servings", () => {
  const zip = zipOf({ "dailysummary.csv": cronometerSummary, "servings.csv": cronometerServings });
  expect(read(zip).foodEntries).toMatchObject([
    { date: "2027-01-04", name: "Day's total" },
    { date: "2027-01-05", name: "Pear, Raw" },
  ]);
});

it("names a food log that it could not use", () => {
  const zip = zipOf({
    "dailysummary.csv": cronometerSummary,
    "servings.csv": csv("Day,Food Name"),
  });
  expect(read(zip).refused).toEqual([
    { file: "servings.csv", problem: expect.stringMatching(/no Calories/) },
  ]);
});

it.each([
  ["a ZIP that breaks off", loseIt.slice(0, 200), /ZIP is damaged/],
  ["a workbook", zipOf({ "xl/workbook.xml": "<workbook/>" }), /no CSV file in it/],
  ["a ZIP of other tables", zipOf({ "notes.csv": csv("Date,Title") }), /columns aren't those/],
  ["another encoding", Buffer.from(loseItFoods.replace("Muesli", "Müsli"), "latin1"), /CSV UTF-8/],
])("refuses %s", (_, bytes, cause) => {
  expect(() => read(bytes)).toThrow(cause);
});

it("refuses a ZIP whose files together unpack to more than 64 MB", () => {
  const zip = zipSync(
    { "a.csv": new Uint8Array(1), "b.csv": new Uint8Array(MAX_FILE_BYTES) },
    { level: 0 },
  );
  expect(() => read(zip)).toThrow(/Unpacked, the file is larger than 64 MB/);
});

it("refuses a garbled ZIP, unless what it unpacks is intact", () => {
  const unpack = (bytes) => unpackCsvFiles({ name: "export", bytes }).map(({ text }) => text);
  const intact = [loseItFoods, loseItWeights];
  const zip = zipOf({ "food-logs.csv": loseItFoods, "weights.csv": loseItWeights });
  fc.assert(
    fc.property(fc.nat(zip.length - 1), fc.nat(255), (at, byte) => {
      try {
        return unpack(zip.with(at, byte)).every((text) => intact.includes(text));
      } catch (error) {
        return error instanceof FileRefusal;
      }
    }),
    { numRuns: 1000 },
  );
});
