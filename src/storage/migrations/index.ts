import type { Database } from "../database";
import { createRecords } from "./001-records";

/** A database's `user_version` is how many of these it has had. A released one never changes. */
export const migrations: readonly string[] = [createRecords];

/** The database was written by a later release, whose tables this one must not touch. */
export class NewerDatabaseError extends Error {}

export function migrate(database: Database): Promise<void> {
  return database.write(async (tx) => {
    const [row] = await tx.all<{ user_version: number }>("PRAGMA user_version");
    const version = row?.user_version ?? 0;
    if (version > migrations.length) throw new NewerDatabaseError(`Database version ${version}`);
    if (version === migrations.length) return;
    for (const migration of migrations.slice(version)) await tx.script(migration);
    await tx.script(`PRAGMA user_version = ${migrations.length}`);
  });
}
