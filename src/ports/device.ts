import type { CameraPort } from "./camera";
import type { Clock } from "./clock";
import type { CloudPort } from "./cloud";
import type { DialogsPort } from "./dialogs";
import type { FilesPort } from "./files";
import type { HapticsPort } from "./haptics";
import type { HttpPort } from "./http";
import type { IdsPort } from "./ids";
import type { LinksPort } from "./links";
import type { NetworkPort } from "./network";
import type { NotificationsPort } from "./notifications";
import type { Region } from "./region";
import type { SqlitePort } from "./sqlite";
import type { StepsPort } from "./steps";
import type { TimePickerPort } from "./timePicker";

/** Everything that the app needs from the phone. An entry point builds it and hands it in. */
export type Device = {
  camera: CameraPort;
  clock: Clock;
  /** Null in a build without Firebase settings, which has no accounts. */
  cloud: CloudPort | null;
  dialogs: DialogsPort;
  files: FilesPort;
  haptics: HapticsPort;
  http: HttpPort;
  ids: IdsPort;
  links: LinksPort;
  network: NetworkPort;
  notifications: NotificationsPort;
  region: Region;
  sqlite: SqlitePort;
  steps: StepsPort;
  timePicker: TimePickerPort;
};
