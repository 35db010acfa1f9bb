import fc from "fast-check";
import { FileRefusal } from "@/src/features/files/refusal";
import { FORMAT_VERSION } from "@/src/records/kinds";
import { readBackup } from "@/src/services/restoreDiary";
import { bytesOf, formatOneExport, myFitnessPalMeals } from "@/tests/support/dataFiles";

const read = (text) => readBackup(bytesOf(text));
const readsOrRefuses = (text) =>
  read(text).then(Array.isArray, (error) => error instanceof FileRefusal);

function changed(change) {
  const file = JSON.parse(formatOneExport);
  change(file);
  return JSON.stringify(file);
}

it("reads an export that an editor gave a byte-order mark", async () => {
  expect(await read(`\uFEFF${formatOneExport}`)).toEqual(await read(formatOneExport));
});

it.each([
  ["an empty file", "", /is empty/],
  ["a CSV file", myFitnessPalMeals, /Import from another app/],
  ["other JSON", '{"entries":[]}', /isn't a JSON export from Brimful/],
  ["half an export", formatOneExport.slice(0, 900), /damaged or incomplete/],
  ["a newer format", changed((file) => (file.formatVersion = FORMAT_VERSION + 1)), /newer version/],
  ["an unknown list", changed(({ records }) => (records.sleep = [])), /damaged/],
  [
    "a bad field",
    changed(({ records }) => (records.weightEntry[0].kg = 4000)),
    /item 1 of “weightEntry” has no valid “kg”/,
  ],
  [
    "a bad quick add",
    changed(({ records }) => (records.foodEntry[2].kcal = "600")),
    /item 3 of “foodEntry” has no valid “kcal”/,
  ],
  [
    "a repeated id",
    changed(({ records }) => records.profile.push(records.profile[0])),
    /item 2 of “profile” repeats/,
  ],
])("refuses %s with its cause", async (_, text, cause) => {
  await expect(read(text)).rejects.toThrow(cause);
});

it("reads or refuses an export with garbled text, and never crashes", async () => {
  await fc.assert(
    fc.asyncProperty(fc.nat(formatOneExport.length), fc.string(), (at, noise) =>
      readsOrRefuses(formatOneExport.slice(0, at) + noise + formatOneExport.slice(at + 1)),
    ),
  );
});

it("reads or refuses an export with any value in any field, and never crashes", async () => {
  const keys = [...new Set(formatOneExport.match(/\w+(?=":)/g))];
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...keys), fc.jsonValue(), (field, noise) =>
      readsOrRefuses(
        JSON.stringify(JSON.parse(formatOneExport), (key, value) =>
          key === field ? noise : value,
        ),
      ),
    ),
  );
});
