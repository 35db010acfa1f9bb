import { saveRecords } from "@/src/storage/records";
import { aDrink, openTestDiary, stored } from "@/tests/support/diary";
import { fileSqlite, scratchFile } from "@/tests/support/nodeSqlite";

const log = (database, drink) => database.write((tx) => saveRecords(tx, "waterEntry", [drink]));

async function drinkUntilDiskIsFull() {
  const sqlite = fileSqlite(scratchFile());
  const database = await openTestDiary({ sqlite });
  const [{ page_count }] = await database.read((sql) => sql.all("PRAGMA page_count"));
  await database.maintain(`PRAGMA max_page_count = ${page_count + 5}`);

  const acknowledged = [];
  try {
    for (;;) {
      const drink = aDrink();
      await log(database, drink);
      acknowledged.push(drink);
    }
  } catch (error) {
    return { sqlite, database, acknowledged, error };
  }
}

it("refuses the write that does not fit", async () => {
  const { error } = await drinkUntilDiskIsFull();
  expect(error.message).toMatch(/disk is full/);
});

it("opens afterwards with exactly the writes that were acknowledged", async () => {
  const { sqlite, acknowledged } = await drinkUntilDiskIsFull();
  expect(await stored(await openTestDiary({ sqlite }), "waterEntry")).toMatchObject(acknowledged);
});

it("takes writes again once there is space", async () => {
  const { database, acknowledged } = await drinkUntilDiskIsFull();
  await database.maintain("PRAGMA max_page_count = 100000");
  await log(database, aDrink());
  expect(await stored(database, "waterEntry")).toHaveLength(acknowledged.length + 1);
});
