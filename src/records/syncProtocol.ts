import type { RecordKind, RecordOf } from "./kinds";

/** Where the functions are deployed, and so where the app calls them. */
export const FUNCTIONS_REGION = "us-central1";

/** Sizes are in characters of JSON. */
export const syncLimits = {
  pushRows: 400,
  pullRows: 1000,
  /** Above the largest record that the schemas allow, a recipe with every text at its longest. */
  recordSize: 600_000,
  /** For all the records of one push or one page. */
  batchSize: 1_000_000,
} as const;

export type RowKey = { kind: RecordKind; id: string };

/** A record travels and is stored as JSON text, so no odd value in one can fail a whole call. */
export type SyncRow = RowKey & { body: string };

export type PushReply = {
  /** The server's copy of each row that lost to it. */
  winners: SyncRow[];
  refused: { kind: string; id: string; reason: "invalid" | "tooLarge" }[];
  /** The account's sequence number before and after this push. */
  previous: number;
  latest: number;
};

/** There are more pages while `cursor` is below `latest`. */
export type PullReply = { rows: SyncRow[]; cursor: number; latest: number };

/** Why a function turned a whole call down. It is sent as the error's `details`. */
export const refusals = [
  "badRequest",
  "sessionLost",
  "accountDeleted",
  "appOutdated",
  "serverOutdated",
  "wrongCode",
  "spentCode",
  "codeTooSoon",
  "tooManyCodes",
  "mailFailed",
] as const;
export type Refusal = (typeof refusals)[number];

/** Ids are unique only within a kind. */
export function keyOf({ kind, id }: { kind: string; id: string }): string {
  return `${kind}:${id}`;
}

/** For a row that has already been checked against its schema. */
export function recordIn({ body }: SyncRow): RecordOf[RecordKind] {
  return JSON.parse(body) as RecordOf[RecordKind];
}

/** The leading rows that fit into one call. */
export function fitBatch<Row extends { body: string }>(rows: Row[]): Row[] {
  let size = 0;
  return rows.filter(({ body }) => {
    size += body.length;
    return size <= syncLimits.batchSize;
  });
}
