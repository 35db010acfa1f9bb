import type { ReactNode } from "react";
import Button from "@/src/components/ui/Button";
import ProblemCard from "@/src/components/ui/ProblemCard";
import type { Reminders } from "@/src/hooks/useReminders";
import { useRuntime } from "@/src/hooks/useRuntime";
import { t } from "@/src/i18n";
import NextReminder from "./NextReminder";

type Props = { reminders: Reminders; onRetry: () => void };

/** When the next reminder comes, or why none will. */
export default function ReminderStatus({ reminders, onRetry }: Props): ReactNode {
  const { links } = useRuntime().device;
  const { needs, scheduled, problem } = reminders;
  if (!problem) return scheduled && <NextReminder needs={needs} />;
  return (
    <ProblemCard
      title={t(`reminders.${problem}.title`)}
      message={t(`reminders.${problem}.message`)}
    >
      {problem === "denied" ? (
        <Button label={t("reminders.denied.action")} onPress={() => links.openSettings()} />
      ) : (
        <Button label={t("actions.retry")} onPress={onRetry} />
      )}
    </ProblemCard>
  );
}
