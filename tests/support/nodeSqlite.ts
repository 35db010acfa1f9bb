import { mkdtempSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import BetterSqlite from "better-sqlite3";
import type { SqlConnection, SqlitePort, SqlValue } from "@/src/ports/sqlite";

/** The addon's errors come from outside Jest's sandbox, where matchers do not see them as errors. */
async function attempt<Result>(work: () => Result): Promise<Result> {
  try {
    return work();
  } catch (error) {
    throw new Error(String(error));
  }
}

function connectionTo(file: BetterSqlite.Database): SqlConnection {
  return {
    execAsync: (source) => attempt(() => void file.exec(source)),
    runAsync: (source, params) => attempt(() => file.prepare(source).run(params)),
    getAllAsync: <Row>(source: string, params: SqlValue[]) =>
      attempt(() => file.prepare(source).all(params) as Row[]),
    closeAsync: () => attempt(() => void file.close()),
  };
}

export function scratchFile(): string {
  return join(mkdtempSync(join(tmpdir(), "brimful-")), "diary.db");
}

export function fileSqlite(path: string): SqlitePort {
  return { open: () => attempt(() => connectionTo(new BetterSqlite(path))) };
}

/** Keeps its contents from one opening to the next, as a file does. */
export function memorySqlite(): SqlitePort {
  const connection = {
    ...connectionTo(new BetterSqlite(":memory:")),
    closeAsync: () => Promise.resolve(),
  };
  return { open: async () => connection };
}
