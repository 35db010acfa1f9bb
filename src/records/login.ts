import { z } from "zod";

export const loginLimits = {
  passwordLength: { min: 8, max: 128 },
  codeDigits: 6,
  codeMinutes: 10,
  triesPerCode: 5,
  resendSeconds: 60,
  codesPerAddressPerDay: 5,
  codesPerCallerPerHour: 20,
} as const;

export const emailSchema = z.string().trim().toLowerCase().max(254).pipe(z.email());

export const loginCodeSchema = z.string().length(loginLimits.codeDigits).regex(/^\d+$/);

export const accountSchema = z.object({
  uid: z.string(),
  email: z.string(),
  /** Whether a mailed code has shown that the address is this person's. */
  confirmed: z.boolean(),
});
export type Account = z.infer<typeof accountSchema>;

export type CodeReply = { token: string; passwordRemoved: boolean };
