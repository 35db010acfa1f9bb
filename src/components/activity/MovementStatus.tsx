import type { ReactNode } from "react";
import Button from "@/src/components/ui/Button";
import Note from "@/src/components/ui/Note";
import ProblemCard from "@/src/components/ui/ProblemCard";
import type { Movement } from "@/src/hooks/useMovement";
import { useRuntime } from "@/src/hooks/useRuntime";
import { t } from "@/src/i18n";

type Props = { movement: Movement; onRetry: () => void };

/** Where the steps come from, or why none do. */
export default function MovementStatus({ movement, onRetry }: Props): ReactNode {
  const { links } = useRuntime().device;
  const { source, problem } = movement;
  if (!problem) return source && <Note>{t(`activity.sources.${source.kind}`)}</Note>;

  const openSettings = source?.openSettings ?? (() => links.openSettings());
  return (
    <ProblemCard title={t(`activity.${problem}.title`)} message={t(`activity.${problem}.message`)}>
      {problem === "denied" && (
        <Button label={t("activity.denied.action")} onPress={openSettings} />
      )}
      {problem === "failed" && <Button label={t("actions.retry")} onPress={onRetry} />}
    </ProblemCard>
  );
}
