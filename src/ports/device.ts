import type { Clock } from "./clock";
import type { DialogsPort } from "./dialogs";
import type { HapticsPort } from "./haptics";
import type { IdsPort } from "./ids";
import type { Region } from "./region";
import type { SqlitePort } from "./sqlite";

/** Everything that the app needs from the phone. An entry point builds it and hands it in. */
export type Device = {
  clock: Clock;
  dialogs: DialogsPort;
  haptics: HapticsPort;
  ids: IdsPort;
  region: Region;
  sqlite: SqlitePort;
};
