import { checkRows, judgeRows } from "@/functions/src/rows";
import type { Account } from "@/src/records/login";
import {
  keyOf,
  syncLimits,
  type PullReply,
  type PushReply,
  type SyncRow,
} from "@/src/records/syncProtocol";

export type HeldAccount = Account & {
  password?: string;
  /** Every row ever accepted, in order. A row's place is its sequence number. */
  log: SyncRow[];
};

/** What the stand-ins of several phones share. Both maps are by address. */
export type CloudServer = {
  accounts: Map<string, HeldAccount>;
  codes: Map<string, string>;
  register(email: string, password?: string): HeldAccount;
  push(account: HeldAccount, rows: SyncRow[]): PushReply;
  pull(account: HeldAccount, cursor: number): PullReply;
};

/** A server in memory. It checks and merges rows with the functions' own code. */
export function createCloudServer(pageRows: number = syncLimits.pullRows): CloudServer {
  const accounts = new Map<string, HeldAccount>();
  let registered = 0;
  return {
    accounts,
    codes: new Map(),
    register(email, password) {
      registered += 1;
      const account = { uid: `user-${registered}`, email, password, confirmed: false, log: [] };
      accounts.set(email, account);
      return account;
    },
    push({ log }, rows) {
      const previous = log.length;
      const { valid, refused } = checkRows(rows);
      const { accepted, winners } = judgeRows(valid, latestVersions(log));
      log.push(...accepted);
      return { winners, refused, previous, latest: log.length };
    },
    pull({ log }, after) {
      const current = new Set(latestVersions(log).values());
      const cursor = Math.min(after + pageRows, log.length);
      const rows = log.slice(after, cursor).filter((row) => current.has(row));
      return { rows, cursor, latest: log.length };
    },
  };
}

export function latestVersions(log: SyncRow[]): Map<string, SyncRow> {
  return new Map(log.map((row) => [keyOf(row), row]));
}
