import { Mutex } from "async-mutex";
import { dayOf } from "@/src/features/days/calendar";
import type { Device } from "@/src/ports/device";
import type { StepSource } from "@/src/ports/steps";
import type { Day } from "@/src/records/fields";
import { countingSince } from "@/src/records/stepSettings";
import type { Database, Transaction } from "@/src/storage/database";
import { readSetting } from "@/src/storage/phoneSettings";
import { useStepStore, type StepStatus } from "@/src/stores/stepStore";
import { watchLiveSteps } from "./liveSteps";
import { addLiveSteps, countDays, recordLiveTally, recordSteps, wantsSteps } from "./steps";

export type StepCounter = {
  /** Counts whenever movement detection is on, until the function that it returns is called. */
  start: () => () => void;
  /** Checks the source and its permission again, and catches up. */
  refresh: () => void;
};

const POLL_MS = 60_000;

export function createStepCounter(
  database: Database,
  { clock, steps }: Pick<Device, "clock" | "steps">,
): StepCounter {
  const mutex = new Mutex();
  let listening: { kind: StepSource["kind"]; stop: () => void } | null = null;

  function fail(): void {
    useStepStore.setState({ problem: "failed" });
  }

  /** A count can still be on its way when counting is turned off, or all data is deleted. */
  function writeIfWanted(work: (tx: Transaction) => Promise<void>): Promise<void> {
    return database.write(async (tx) => {
      if (await wantsSteps(tx)) await work(tx);
    });
  }

  function listen(source: StepSource): () => void {
    if (source.kind === "live") {
      return watchLiveSteps(source, clock, (batch) => {
        writeIfWanted((tx) => addLiveSteps(tx, batch)).catch(fail);
      });
    }
    const timer = setInterval(refresh, POLL_MS);
    return () => clearInterval(timer);
  }

  function switchTo(source: StepSource | null): void {
    if (source?.kind === listening?.kind) return;
    listening?.stop();
    listening = source && { kind: source.kind, stop: listen(source) };
  }

  async function checkSource(): Promise<StepStatus> {
    const source = await steps.findSource();
    if (!source) return { source, problem: "noSensor" };
    return { source, problem: (await source.isPermitted()) ? null : "denied" };
  }

  async function catchUp(source: StepSource, since: Day): Promise<void> {
    if (source.kind === "live") return writeIfWanted(recordLiveTally);
    const counts = await countDays(source, { from: since, to: dayOf(clock.now()) });
    await writeIfWanted((tx) => recordSteps(tx, counts));
  }

  async function update(): Promise<void> {
    const since = await database.read((sql) => readSetting(sql, countingSince));
    const status = since ? await checkSource() : { source: null, problem: null };
    const source = status.problem ? null : status.source;
    switchTo(source);
    if (source && since) await catchUp(source, since);
    useStepStore.setState(status);
  }

  function refresh(): void {
    mutex.runExclusive(update).catch(fail);
  }

  function start(): () => void {
    const unfollow = database.onChange((changed) => {
      if (changed.has(countingSince.key) || changed.has("weightEntry")) refresh();
    });
    refresh();
    return () => {
      unfollow();
      void mutex.runExclusive(() => switchTo(null));
    };
  }

  return { start, refresh };
}
