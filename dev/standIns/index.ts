import type { Device } from "@/src/ports/device";
import type { DevSwitch } from "../devSwitch";
import { createCameraStandIn, type CameraStandIn } from "./camera";
import { createDialogsStandIn, type DialogsStandIn } from "./dialogs";
import { createFilesStandIn, type FilesStandIn } from "./files";
import { createHttpStandIn, type HttpStandIn } from "./http";
import { createLinksStandIn, type LinksStandIn } from "./links";
import { createNetworkStandIn, type NetworkStandIn } from "./network";
import { createNotificationsStandIn, type NotificationsStandIn } from "./notifications";
import { createSqliteStandIn, type SqliteStandIn } from "./sqlite";
import { createStepsStandIn, type StepsStandIn } from "./steps";
import { timePickerStandIn } from "./timePicker";

/** The parts of a phone that a browser and the tests lack, or need to see fail. */
export type StandIns = {
  camera: CameraStandIn;
  dialogs: DialogsStandIn;
  files: FilesStandIn;
  http: HttpStandIn;
  links: LinksStandIn;
  network: NetworkStandIn;
  notifications: NotificationsStandIn;
  sqlite: SqliteStandIn;
  steps: StepsStandIn;
  timePicker: Device["timePicker"];
};

export function createStandIns(base: Pick<Device, "sqlite" | "clock">): StandIns {
  const network = createNetworkStandIn();
  return {
    camera: createCameraStandIn(),
    dialogs: createDialogsStandIn(),
    files: createFilesStandIn(),
    http: createHttpStandIn(network),
    links: createLinksStandIn(),
    network,
    notifications: createNotificationsStandIn(base.clock),
    sqlite: createSqliteStandIn(base),
    steps: createStepsStandIn(base.clock),
    timePicker: timePickerStandIn,
  };
}

export function switchesOf(standIns: Partial<StandIns>): Record<string, DevSwitch> {
  const switches = Object.values(standIns).flatMap((part) =>
    "switches" in part ? Object.entries<DevSwitch>(part.switches) : [],
  );
  return Object.fromEntries(switches);
}
