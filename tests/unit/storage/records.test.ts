import { readRecordsById, saveRecords, setDeleted } from "@/src/storage/records";
import { NOW } from "@/tests/support/dates";
import { aDrink, aFood, openTestDiary, stored } from "@/tests/support/diary";

let database;
const drink = aDrink();
const save = (draft) => database.write((tx) => saveRecords(tx, "waterEntry", [draft]));
const marks = () =>
  database.read((sql) => sql.all("SELECT pending, updated_at FROM water_entries"));

beforeEach(async () => {
  database = await openTestDiary();
  await save(drink);
});

it("stamps an edit with the time and marks it pending", async () => {
  expect(await marks()).toEqual([{ pending: 1, updated_at: NOW.toISOString() }]);
});

it("stamps a second edit later than the first, though the clock has not moved", async () => {
  await save({ ...drink, ml: 300 });
  expect(await marks()).toMatchObject([{ updated_at: new Date(+NOW + 1).toISOString() }]);
});

it("leaves a record alone when it is saved unchanged", async () => {
  await database.write((tx) => tx.run("UPDATE water_entries SET pending = 0"));
  await save(drink);
  expect(await marks()).toEqual([{ pending: 0, updated_at: NOW.toISOString() }]);
});

it("keeps a deleted record as a tombstone", async () => {
  await database.write((tx) => setDeleted(tx, "waterEntry", [drink.id], true));
  const records = await database.read((sql) => readRecordsById(sql, "waterEntry", [drink.id]));
  expect(records.get(drink.id)).toMatchObject({ deleted: true, ml: 250 });
});

it("refuses a record outside the limits", async () => {
  await expect(save(aDrink({ ml: 3001 }))).rejects.toThrow(/3000/);
});

it("stores any text as text", async () => {
  const name = `'); DROP TABLE foods; -- "100%" \\ 🍝`;
  await database.write((tx) => saveRecords(tx, "food", [aFood({ name })]));
  expect(await stored(database, "food")).toMatchObject([{ name }]);
});
