import { z } from "zod";
import type { PhoneSetting } from "@/src/records/phoneSetting";
import { readSetting, saveSetting } from "@/src/storage/phoneSettings";
import { reportFailure } from "./reportFailure";
import { useOnline } from "./useOnline";
import { useRuntime } from "./useRuntime";
import { useStored } from "./useStored";

const wantedOffline: PhoneSetting<boolean> = {
  key: "phone.everydayFoodsOffline",
  schema: z.boolean(),
  initial: false,
};

export type EverydayFoods = {
  /** Offline they are only offered, until the person has asked for them once. */
  status: "unknown" | "offered" | "shown";
  showOffline: () => void;
};

export function useEverydayFoods(): EverydayFoods {
  const { database } = useRuntime();
  const online = useOnline();
  const wanted = useStored([wantedOffline.key], [wantedOffline.key], (sql) =>
    readSetting(sql, wantedOffline),
  );
  const showOffline = (): void =>
    reportFailure(database.write((tx) => saveSetting(tx, wantedOffline, true)));

  if (online || wanted) return { status: "shown", showOffline };
  return { status: online === false && wanted === false ? "offered" : "unknown", showOffline };
}
