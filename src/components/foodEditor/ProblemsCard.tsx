import type { ReactNode } from "react";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import Note from "@/src/components/ui/Note";
import type { Problem } from "@/src/features/foods/productProblems";
import { t } from "@/src/i18n";

type Props = { problems: Problem[] };

function describe(problem: Problem): string {
  if (!("nutrients" in problem)) return t(`foodEditor.problems.${problem.kind}`);
  const names = problem.nutrients.map((key) => t(`nutrients.${key}`).toLowerCase());
  return t(`foodEditor.problems.${problem.kind}`, { nutrients: names.join(", ") });
}

export default function ProblemsCard({ problems }: Props): ReactNode {
  return (
    <Card>
      <AppText role="heading" variant="strong" color="accent">
        {t("foodEditor.problemsTitle")}
      </AppText>
      {problems.map((problem) => (
        <AppText key={problem.kind}>{describe(problem)}</AppText>
      ))}
      <Note>{t("foodEditor.problemsMessage")}</Note>
    </Card>
  );
}
