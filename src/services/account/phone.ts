import { CloudError, type CloudPort, type CloudProblem } from "@/src/ports/cloud";
import type { Device } from "@/src/ports/device";
import type { Database } from "@/src/storage/database";

/** What accounts and sync need of the running app. */
export type Phone = {
  database: Database;
  device: Pick<Device, "cloud" | "ids"> & {
    files: Pick<Device["files"], "clearCache">;
    region: Pick<Device["region"], "units">;
  };
};

export type AccountProblem = CloudProblem | "storage";

export function cloudOf({ device }: Phone): CloudPort {
  if (!device.cloud) throw new CloudError("unreachable");
  return device.cloud;
}

export function problemOf(error: unknown): AccountProblem {
  return error instanceof CloudError ? error.problem : "storage";
}
