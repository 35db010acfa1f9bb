import { z } from "zod";
import { instantSchema } from "./fields";

export const syncStateSchema = z.object({
  userId: z.string().optional(),
  lastSyncAt: instantSchema.optional(),
  status: z.enum(["off", "idle", "syncing", "error"]),
  pendingCount: z.int().nonnegative(),
});
export type SyncState = z.infer<typeof syncStateSchema>;
