import type { z } from "zod";
import { activityDaySchema } from "./activityDay";
import { containersSchema } from "./containers";
import type { Draft } from "./fields";
import { foodSchema } from "./food";
import { foodChoiceSchema } from "./foodChoice";
import { foodEntrySchema } from "./foodEntry";
import { goalsSchema } from "./goals";
import { profileSchema } from "./profile";
import { waterEntrySchema } from "./waterEntry";
import { weightEntrySchema } from "./weightEntry";

/** The version of the records' shape. Raise it when a kind or a field is added. */
export const FORMAT_VERSION = 1;

const schemas = {
  goals: goalsSchema,
  containers: containersSchema,
  profile: profileSchema,
  food: foodSchema,
  foodChoice: foodChoiceSchema,
  weightEntry: weightEntrySchema,
  activityDay: activityDaySchema,
  waterEntry: waterEntrySchema,
  foodEntry: foodEntrySchema,
};

export type RecordKind = keyof typeof schemas;
export type RecordOf = { [Kind in RecordKind]: z.infer<(typeof schemas)[Kind]> };
export type DraftOf = { [Kind in RecordKind]: Draft<RecordOf[Kind]> };

export const recordSchemas: { [Kind in RecordKind]: z.ZodType<RecordOf[Kind]> } = schemas;
export const recordKinds = Object.keys(schemas) as RecordKind[];

/** Whether two parsed records differ at most in their stamps. Parsing fixes the order of keys. */
export function sameContent(a: RecordOf[RecordKind], b: RecordOf[RecordKind]): boolean {
  return JSON.stringify({ ...a, updatedAt: b.updatedAt }) === JSON.stringify(b);
}
