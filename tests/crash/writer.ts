import { readFileSync, writeSync } from "node:fs";
import { clock } from "@/src/device/clock";
import { readDiaryCsv } from "@/src/features/import/readDiaryCsv";
import { importEntries } from "@/src/services/importDiary";
import { openDatabase } from "@/src/storage/openDatabase";
import { saveRecords } from "@/src/storage/records";
import { aDrink } from "@/tests/support/diary";
import { fileSqlite } from "@/tests/support/nodeSqlite";

// A process that does one job over and over until it is killed. It prints a line when it is about
// to begin, and one for each time that the job was acknowledged.

const [job, file, csvFile] = process.argv.slice(2);
const say = (line) => writeSync(1, `${line}\n`);
const open = (path) => openDatabase({ sqlite: fileSqlite(path), clock });

const jobs = {
  async write() {
    const database = await open(file);
    say("ready");
    for (;;) {
      const drink = aDrink();
      await database.write((tx) => saveRecords(tx, "waterEntry", [drink]));
      say(drink.id);
    }
  },

  async migrate() {
    say("ready");
    for (let count = 0; ; count++) {
      await open(`${file}-${count}`);
      say(count);
    }
  },

  async import() {
    const database = await open(file);
    const diary = readDiaryCsv(readFileSync(csvFile, "utf8"));
    say("ready");
    for (let count = 0; ; count++) {
      const foodEntries = diary.foodEntries.map((entry) => ({
        ...entry,
        id: `${entry.id}-${count}`,
      }));
      await database.write((tx) => importEntries(tx, { ...diary, foodEntries }));
      say(count);
    }
  },
};

jobs[job]();
