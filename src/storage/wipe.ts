import { recordKinds } from "@/src/records/kinds";
import type { Database, Topic, Transaction } from "./database";

/**
 * Empties every table, and leaves nothing of their contents in the database's files. `refill`
 * writes what is to remain, in the same transaction.
 */
export async function wipe(
  database: Database,
  refill?: (tx: Transaction) => Promise<void>,
): Promise<void> {
  await database.maintain("PRAGMA secure_delete = ON");
  await database.write(async (tx) => {
    const settings = await tx.all<{ key: Topic }>("SELECT key FROM phone_settings");
    const tables = await tx.all<{ name: string }>(
      "SELECT name FROM sqlite_schema WHERE type = 'table'",
    );
    for (const { name } of tables) await tx.run(`DELETE FROM ${name}`);
    for (const topic of [...recordKinds, ...settings.map(({ key }) => key)]) tx.touch(topic);
    await refill?.(tx);
  });
  // Older versions of rows linger in free pages and in the write-ahead log.
  await database.maintain("VACUUM; PRAGMA wal_checkpoint(TRUNCATE)");
}
