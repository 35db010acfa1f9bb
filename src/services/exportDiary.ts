import { writeBackup, type Backup } from "@/src/features/backup/backupFile";
import { writeDiaryCsv } from "@/src/features/backup/diaryCsv";
import { dayOf } from "@/src/features/days/calendar";
import type { Formats } from "@/src/features/numbers/formats";
import type { TextFile } from "@/src/ports/files";
import type { FoodEntry } from "@/src/records/foodEntry";
import { recordKinds, type RecordKind } from "@/src/records/kinds";
import type { Database, Reader } from "@/src/storage/database";
import { readDated } from "@/src/storage/datedRecords";
import { readWaterByDay } from "@/src/storage/waterEntries";
import { readBodiesAfter } from "@/src/storage/wholeDiary";
import { BATCH_SIZE, letScreenDraw } from "./batches";

const allDays = { from: "0000-01-01", to: "9999-12-31" };

export async function exportJson(database: Database, now: Date): Promise<TextFile> {
  const backup: Backup<string> = [];
  // One turn on the database, so that no edit or sync falls between two kinds.
  await database.read(async (sql) => {
    for (const kind of recordKinds) backup.push({ kind, records: await readBodies(sql, kind) });
  });
  return { name: `brimful-${dayOf(now)}.json`, type: "json", text: writeBackup(backup, now) };
}

export async function exportCsv(
  database: Database,
  now: Date,
  formats: Formats,
): Promise<TextFile> {
  const diary = await database.read(async (sql) => ({
    entries: (await readBodies(sql, "foodEntry")).map((body) => JSON.parse(body) as FoodEntry),
    waterByDay: await readWaterByDay(sql, allDays),
    weights: await readDated(sql, "weightEntry", allDays),
  }));
  return {
    name: `brimful-diary-${dayOf(now)}.csv`,
    type: "csv",
    text: writeDiaryCsv(diary, formats),
  };
}

async function readBodies(sql: Reader, kind: RecordKind): Promise<string[]> {
  const rows = await readBodiesAfter(sql, kind, "", BATCH_SIZE);
  for (let asked = BATCH_SIZE; rows.length === asked; asked += BATCH_SIZE) {
    await letScreenDraw();
    rows.push(...(await readBodiesAfter(sql, kind, rows.at(-1)?.id ?? "", BATCH_SIZE)));
  }
  return rows.map(({ body }) => body);
}
