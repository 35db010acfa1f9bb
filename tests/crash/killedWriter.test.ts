import { spawn } from "node:child_process";
import { once } from "node:events";
import { writeFileSync } from "node:fs";
import { buildSync } from "esbuild";
import * as fc from "fast-check";
import { openTestDiary, stored } from "@/tests/support/diary";
import { fileSqlite, scratchFile } from "@/tests/support/nodeSqlite";

const IMPORTED_ROWS = 2500;
const writer = `${scratchFile()}.js`;
const csvFile = `${scratchFile()}.csv`;

const delays = (count, max) => fc.sample(fc.noBias(fc.nat(max)), count);

beforeAll(() => {
  buildSync({
    entryPoints: [`${__dirname}/writer.ts`],
    bundle: true,
    platform: "node",
    external: ["better-sqlite3"],
    outfile: writer,
  });
  writeFileSync(
    csvFile,
    `Day,Food Name,Energy (kcal)\n${"2026-03-02,Apple,95\n".repeat(IMPORTED_ROWS)}`,
  );
});

/** Kills a writer some milliseconds into its job. Returns what it had acknowledged by then. */
async function killDuring(job, file, delayMs) {
  const child = spawn(process.execPath, [writer, job, file, csvFile], {
    env: { NODE_PATH: "node_modules" },
  });
  let output = "";
  child.stdout.on("data", (text) => (output += text));
  child.stdout.once("data", () => setTimeout(() => child.kill("SIGKILL"), delayMs));
  const [, signal] = await once(child, "close");
  expect(signal).toBe("SIGKILL");
  return output.trim().split("\n").slice(1);
}

async function openWhole(file) {
  const database = await openTestDiary({ sqlite: fileSqlite(file) });
  expect(await database.read((sql) => sql.all("PRAGMA integrity_check"))).toEqual([
    { integrity_check: "ok" },
  ]);
  return database;
}

it.each(delays(40, 60))(
  "keeps every acknowledged write when killed after %i ms",
  async (delayMs) => {
    const file = scratchFile();
    const acknowledged = await killDuring("write", file, delayMs);
    const drinks = await stored(await openWhole(file), "waterEntry");
    expect(drinks.slice(0, acknowledged.length).map(({ id }) => id)).toEqual(acknowledged);
  },
);

it.each(delays(30, 60))("finishes a migration that was killed after %i ms", async (delayMs) => {
  const file = scratchFile();
  const finished = await killDuring("migrate", file, delayMs);
  const database = await openWhole(`${file}-${finished.length}`);
  expect(await stored(database, "profile")).toHaveLength(1);
});

it.each(delays(30, 200))(
  "keeps all of an import or none when killed after %i ms",
  async (delayMs) => {
    const file = scratchFile();
    const { length: acknowledged } = await killDuring("import", file, delayMs);
    const entries = await stored(await openWhole(file), "foodEntry");
    // The kill can fall between a commit and its acknowledgement.
    expect([acknowledged, acknowledged + 1]).toContain(entries.length / IMPORTED_ROWS);
  },
);
