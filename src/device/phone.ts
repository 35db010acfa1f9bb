import type { Device } from "@/src/ports/device";
import { clock } from "./clock";
import { dialogs } from "./dialogs";
import { haptics } from "./haptics";
import { ids } from "./ids";
import { readRegion } from "./region";
import { sqlite } from "./sqlite";

export function createPhone(): Device {
  return { clock, dialogs, haptics, ids, region: readRegion(), sqlite };
}
