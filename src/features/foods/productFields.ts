import { z } from "zod";

/** A part of an Open Food Facts record. Anyone can edit those, so any field may hold anything. */
export type Fields = Record<string, unknown>;

const fieldsSchema = z.record(z.string(), z.unknown()).catch({});

export function fieldsOf(value: unknown): Fields {
  return fieldsSchema.parse(value);
}

/** Numbers often arrive as text. Empty text is not zero. */
export function numberOf(value: unknown): number | undefined {
  const number = typeof value === "string" && value.trim() !== "" ? Number(value) : value;
  return typeof number === "number" && Number.isFinite(number) ? number : undefined;
}

const entities: Record<string, string> = {
  "&quot;": '"',
  "&apos;": "'",
  "&#39;": "'",
  "&amp;": "&",
  "&lt;": "<",
  "&gt;": ">",
};

/** One tidy line, or undefined if it would be blank. */
export function textOf(value: unknown): string | undefined {
  if (typeof value !== "string") return undefined;
  const text = value.replace(/&#?\w+;/g, (entity) => entities[entity] ?? entity);
  return text.replace(/\s+/g, " ").trim() || undefined;
}
