import type { Device } from "@/src/ports/device";
import { camera } from "./camera";
import { clock } from "./clock";
import { createConfiguredCloud } from "./cloud";
import { dialogs } from "./dialogs";
import { files } from "./files";
import { haptics } from "./haptics";
import type { HealthConnect } from "./healthConnect";
import { http } from "./http";
import { ids } from "./ids";
import { links } from "./links";
import { network } from "./network";
import { notifications } from "./notifications";
import { readRegion } from "./region";
import { sqlite } from "./sqlite";
import { createSteps } from "./steps";
import { timePicker } from "./timePicker";

/** Expo Go lacks Health Connect, so only the production entry hands it in. */
export function createPhone(healthConnect?: HealthConnect): Device {
  return {
    camera,
    clock,
    cloud: createConfiguredCloud(),
    dialogs,
    files,
    haptics,
    http,
    ids,
    links,
    network,
    notifications,
    region: readRegion(),
    sqlite,
    steps: createSteps(healthConnect),
    timePicker,
  };
}
