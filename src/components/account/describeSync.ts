import { dayOf } from "@/src/features/days/calendar";
import { nameDay } from "@/src/features/days/dayNames";
import type { Formats } from "@/src/features/numbers/formats";
import type { SyncReport } from "@/src/hooks/useSync";
import { t } from "@/src/i18n";
import type { Day } from "@/src/records/fields";
import type { SyncProgress } from "@/src/records/syncState";

export function describeProgress({ step, done, total }: SyncProgress): string {
  return t(`sync.${step}`, { percent: Math.floor((100 * done) / total) });
}

/** What sync is doing, or why it failed. Undefined while it rests. */
export function describeActivity({ status, progress, problem }: SyncReport): string | undefined {
  if (progress) return describeProgress(progress);
  if (status === "syncing") return t("sync.running");
  return problem && t(`account.problems.${problem}`);
}

/** A line each for the status, what is waiting, and the last sync. */
export function describeSync(report: SyncReport, today: Day, formats: Formats): string {
  const { status, pendingCount, refusedCount, lastSyncAt } = report;
  const counted = (key: "sync.pending" | "sync.refused", count: number): string | undefined =>
    count > 0 ? t(key, { count, amount: formats.figure(count) }) : undefined;
  const last = lastSyncAt && new Date(lastSyncAt);
  const lines = [
    status === "idle" && pendingCount === 0 ? t("sync.upToDate") : describeActivity(report),
    counted("sync.pending", pendingCount),
    counted("sync.refused", refusedCount),
    last
      ? t("sync.last", { day: nameDay(dayOf(last), today), time: formats.time(last) })
      : t("sync.never"),
  ];
  return lines.filter(Boolean).join("\n");
}
