import { saveRecords } from "@/src/storage/records";
import { aDrink, openTestDiary, stored } from "@/tests/support/diary";
import { fileSqlite, scratchFile } from "@/tests/support/nodeSqlite";

const drinkOf = (ml) => (tx) => saveRecords(tx, "waterEntry", [aDrink({ ml })]);

async function failHalfway(tx) {
  await drinkOf(100)(tx);
  throw new Error("halfway");
}

it("keeps nothing of a write that fails halfway", async () => {
  const database = await openTestDiary();
  await expect(database.write(failHalfway)).rejects.toThrow("halfway");
  expect(await stored(database, "waterEntry")).toEqual([]);
});

it("keeps a write that overlaps a failing one", async () => {
  const database = await openTestDiary();
  await Promise.allSettled([database.write(failHalfway), database.write(drinkOf(300))]);
  expect(await stored(database, "waterEntry")).toMatchObject([{ ml: 300 }]);
});

it("tells listeners only of what was committed", async () => {
  const database = await openTestDiary();
  const listener = jest.fn();
  database.onChange(listener);
  await Promise.allSettled([database.write(failHalfway), database.write(drinkOf(300))]);
  expect(listener.mock.calls).toEqual([[new Set(["waterEntry"])]]);
});

it("keeps a write-ahead log", async () => {
  const database = await openTestDiary({ sqlite: fileSqlite(scratchFile()) });
  expect(await database.read((sql) => sql.all("PRAGMA journal_mode"))).toEqual([
    { journal_mode: "wal" },
  ]);
});
