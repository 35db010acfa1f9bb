import { readFileSync } from "node:fs";
import { migrations } from "@/src/storage/migrations";
import { selectRecords } from "@/src/storage/records";
import { formatOneExport } from "@/tests/support/dataFiles";
import { openTestDiary } from "@/tests/support/diary";
import { memorySqlite } from "@/tests/support/nodeSqlite";

// A new migration fails here until its version has a fixture too.
const versions = migrations.map((_, index) => index + 1);

it.each(versions)("opens a database of version %i with all of its records", async (version) => {
  const sqlite = memorySqlite();
  await (
    await sqlite.open()
  ).execAsync(readFileSync(`tests/fixtures/database-${version}.sql`, "utf8"));

  const database = await openTestDiary({ sqlite });

  for (const [kind, records] of Object.entries(JSON.parse(formatOneExport).records)) {
    expect(await database.read((sql) => selectRecords(sql, kind, "ORDER BY id"))).toMatchObject(
      records,
    );
  }
});
