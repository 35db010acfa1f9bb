import { Mutex } from "async-mutex";
import type { Clock } from "@/src/ports/clock";
import type { SqlConnection, SqlValue } from "@/src/ports/sqlite";
import type { RecordKind } from "@/src/records/kinds";
import type { PhoneSetting } from "@/src/records/phoneSetting";

/** What a write can change and a screen can watch: a kind of record, or one phone setting. */
export type Topic = RecordKind | PhoneSetting<unknown>["key"];

export type Reader = { all<Row>(source: string, params?: SqlValue[]): Promise<Row[]> };

export type Transaction = Reader & {
  /** The moment that this transaction's edits are stamped with. */
  now: Date;
  run(source: string, params?: SqlValue[]): Promise<unknown>;
  script(source: string): Promise<void>;
  /** Notes a change, which listeners hear of once it is committed. */
  touch(topic: Topic): void;
};

export type ChangeListener = (topics: ReadonlySet<Topic>) => void;

/** Calls take turns, so `work` must not call `read` or `write` again, or wait for the network. */
export type Database = {
  read<Result>(work: (sql: Reader) => Promise<Result>): Promise<Result>;
  /** All or nothing. It resolves only when the change is on disk. */
  write<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  /** Runs what SQLite refuses inside a transaction, such as `VACUUM`. */
  maintain(source: string): Promise<void>;
  onChange(listener: ChangeListener): () => void;
};

/**
 * One connection behind one mutex. Without it, expo-sqlite lets unrelated queries join an open
 * transaction, and an overlapping transaction rolls back the first one's work.
 */
export function createDatabase(connection: SqlConnection, clock: Clock): Database {
  const mutex = new Mutex();
  const listeners = new Set<ChangeListener>();
  const reader: Reader = { all: (source, params = []) => connection.getAllAsync(source, params) };

  async function transact<Result>(
    work: (tx: Transaction) => Promise<Result>,
    touched: Set<Topic>,
  ): Promise<Result> {
    await connection.execAsync("BEGIN IMMEDIATE");
    try {
      const result = await work({
        ...reader,
        now: clock.now(),
        run: (source, params = []) => connection.runAsync(source, params),
        script: (source) => connection.execAsync(source),
        touch: (topic) => touched.add(topic),
      });
      await connection.execAsync("COMMIT");
      return result;
    } catch (error) {
      // On a full disk SQLite has already rolled back, and refuses to do so twice.
      await connection.execAsync("ROLLBACK").catch(() => undefined);
      throw error;
    }
  }

  return {
    read: (work) => mutex.runExclusive(() => work(reader)),
    async write(work) {
      const touched = new Set<Topic>();
      const result = await mutex.runExclusive(() => transact(work, touched));
      if (touched.size > 0) listeners.forEach((listener) => listener(touched));
      return result;
    },
    maintain: (source) => mutex.runExclusive(() => connection.execAsync(source)),
    onChange(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
