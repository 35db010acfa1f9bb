import type { z } from "zod";

/** A value that stays on this phone: it is neither stamped nor synced. */
export type PhoneSetting<Value> = {
  key: `phone.${string}`;
  schema: z.ZodType<Value>;
  initial: Value;
};
