import type { Device } from "@/src/ports/device";
import { createDatabase, type Database } from "./database";
import { migrate } from "./migrations";

/** Opens the diary and brings it up to date. A failure leaves its contents as they were. */
export async function openDatabase({
  sqlite,
  clock,
}: Pick<Device, "sqlite" | "clock">): Promise<Database> {
  const connection = await sqlite.open();
  try {
    const database = createDatabase(connection, clock);
    // FULL, so that an entry shown as saved also survives a flat battery.
    await database.maintain("PRAGMA journal_mode = WAL; PRAGMA synchronous = FULL");
    await migrate(database);
    return database;
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
