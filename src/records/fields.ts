import { z } from "zod";
import { limits, type Range } from "./limits";

/** A UUID, or a key that every phone derives alike, such as `weight-2027-01-07`. */
export const idSchema = z.string().regex(/^[A-Za-z0-9][\w-]{0,99}$/);

/** A calendar date, `YYYY-MM-DD`, with no time zone. */
export const daySchema = z.iso.date();
export type Day = z.infer<typeof daySchema>;

/** Both ends are included. */
export type DaySpan = { from: Day; to: Day };

/** UTC with milliseconds, so that instants sort as text. */
export const instantSchema = z.iso.datetime({ precision: 3 });

export const amountSchema = z.number().gt(limits.portionAmount.min).max(limits.portionAmount.max);

export function numberIn({ min, max }: Range): z.ZodNumber {
  return z.number().min(min).max(max);
}

export function textUpTo(length: number): z.ZodString {
  return z.string().min(1).max(length);
}

/** What every synced record has. A deleted record stays as a tombstone. */
export const recordFields = { id: idSchema, updatedAt: instantSchema, deleted: z.boolean() };

/** A record before storage has stamped it. The condition keeps the members of a union apart. */
export type Draft<T> = T extends unknown
  ? Omit<T, "updatedAt" | "deleted"> & { deleted?: boolean }
  : never;
