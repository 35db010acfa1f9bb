import type { ReactNode } from "react";
import Card from "@/src/components/ui/Card";
import Note from "@/src/components/ui/Note";
import ProgressBar from "@/src/components/ui/ProgressBar";
import { useSyncReport } from "@/src/hooks/useSync";
import { describeProgress } from "./describeSync";
import PausedSyncRow from "./PausedSyncRow";

/** Today tells of sync only when it needs the person, or takes a while. */
export default function SessionNotice(): ReactNode {
  const report = useSyncReport();
  if (!report?.session) return null;

  const { pausedBy, progress, session } = report;
  if (pausedBy) {
    return (
      <Card flush>
        <PausedSyncRow cause={pausedBy} email={session.email} />
      </Card>
    );
  }
  return (
    progress && (
      <Card>
        <Note>{describeProgress(progress)}</Note>
        <ProgressBar value={progress.done} target={progress.total} color="accent" />
      </Card>
    )
  );
}
