import type { Device } from "@/src/ports/device";
import type { SqlConnection, SqlitePort } from "@/src/ports/sqlite";
import { openDatabase } from "@/src/storage/openDatabase";
import { createSwitch, type StandIn } from "../devSwitch";
import { writeSampleDiary } from "../sample/writeSampleDiary";

const sampleDays = { sample: 90, sampleWeek: 7, sampleFiveYears: 1826, sampleFiftyYears: 18_262 };
type SampleName = keyof typeof sampleDays;

export type SqliteStandIn = StandIn<
  SqlitePort,
  SampleName | "storageFull" | "storageSlow" | "storageBroken"
>;

const SLOW_WRITE_MS = 800;

/** Real SQLite, which can be made to fail, to dawdle or to open with the sample diary in it. */
export function createSqliteStandIn({
  sqlite,
  clock,
}: Pick<Device, "sqlite" | "clock">): SqliteStandIn {
  const switches = {
    sample: createSwitch("Add 90 sample days at the next launch"),
    sampleWeek: createSwitch("Add a sample week at the next launch"),
    sampleFiveYears: createSwitch("Add 5 sample years at the next launch"),
    sampleFiftyYears: createSwitch("Add 50 sample years at the next launch"),
    storageFull: createSwitch("Storage is full"),
    storageSlow: createSwitch("Storage is slow"),
    storageBroken: createSwitch("Storage can't be read"),
  };

  function withFaults(connection: SqlConnection): SqlConnection {
    return {
      execAsync: (source) => connection.execAsync(source),
      closeAsync: () => connection.closeAsync(),
      async getAllAsync(source, params) {
        if (switches.storageBroken.isOn()) throw new Error("disk I/O error");
        return connection.getAllAsync(source, params);
      },
      async runAsync(source, params) {
        if (switches.storageSlow.isOn())
          await new Promise((resolve) => setTimeout(resolve, SLOW_WRITE_MS));
        if (switches.storageFull.isOn()) throw new Error("database or disk is full");
        return connection.runAsync(source, params);
      },
    };
  }

  return {
    switches,
    async open() {
      const connection = await sqlite.open();
      for (const name of Object.keys(sampleDays) as SampleName[]) {
        if (!switches[name].isOn()) continue;
        switches[name].set(false);
        const database = await openDatabase({ sqlite: { open: async () => connection }, clock });
        await writeSampleDiary(database, sampleDays[name]);
      }
      return withFaults(connection);
    },
  };
}
