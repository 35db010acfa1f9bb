import { mkdtempSync, readdirSync, readFileSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { fileSqlite } from "./nodeSqlite";

const folders = [];
afterAll(() => folders.forEach((folder) => rmSync(folder, { recursive: true })));

/** A database on disk, and every byte of its files, the write-ahead log included. */
export function diaryOnDisk() {
  const folder = mkdtempSync(path.join(tmpdir(), "brimful-wipe-"));
  folders.push(folder);
  const read = (file) => readFileSync(path.join(folder, file), "latin1");
  return {
    sqlite: fileSqlite(path.join(folder, "brimful.db")),
    filesHold: (text) => readdirSync(folder).some((file) => read(file).includes(text)),
  };
}

/** The rows of every table. */
export function everyRow(database) {
  return database.read(async (sql) => {
    const tables = await sql.all("SELECT name FROM sqlite_schema WHERE type = 'table'");
    const rows = await Promise.all(tables.map(({ name }) => sql.all(`SELECT * FROM ${name}`)));
    return rows.flat();
  });
}
