import { z } from "zod";
import type { Formats } from "@/src/features/numbers/formats";
import { t } from "@/src/i18n";
import { readFigure, type FigureRule } from "./readFigure";

/** A form's rules and starting texts. `Typed` is what its fields hold, `Result` what it saves. */
export type FormModel<Typed, Result> = { schema: z.ZodType<Result, Typed>; initial: Typed };

/** Puts a message beside a field, from within a transform. */
export function refuse(
  context: z.RefinementCtx,
  message: string,
  ...path: (string | number)[]
): never {
  context.addIssue({ code: "custom", message, path });
  return z.NEVER;
}

export function figureField(rule: FigureRule, formats: Formats): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const reading = readFigure(text, rule, formats);
    return "value" in reading ? reading.value : refuse(context, reading.problem);
  });
}

/** Lets a field stay blank, which gives `undefined`. */
export function optional<Value>(
  field: z.ZodType<Value, string>,
): z.ZodType<Value | undefined, string> {
  return z
    .string()
    .transform((text) => text.trim() || undefined)
    .pipe(field.optional());
}

export function nameField(maxLength: number): z.ZodType<string, string> {
  return z
    .string()
    .trim()
    .min(1, t("form.noName"))
    .max(maxLength, t("form.tooLong", { max: maxLength }));
}
