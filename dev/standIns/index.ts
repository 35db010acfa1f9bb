import type { Device } from "@/src/ports/device";
import type { DevSwitch } from "../devSwitch";
import { createDialogsStandIn, type DialogsStandIn } from "./dialogs";
import { createSqliteStandIn, type SqliteStandIn } from "./sqlite";

/** The parts of a phone that a browser and the tests lack, or need to see fail. */
export type StandIns = { dialogs: DialogsStandIn; sqlite: SqliteStandIn };

export function createStandIns(base: Pick<Device, "sqlite" | "clock">): StandIns {
  return { dialogs: createDialogsStandIn(), sqlite: createSqliteStandIn(base) };
}

export function switchesOf(standIns: Partial<StandIns>): Record<string, DevSwitch> {
  const switches = Object.values(standIns).flatMap((part) =>
    "switches" in part ? Object.entries<DevSwitch>(part.switches) : [],
  );
  return Object.fromEntries(switches);
}
