import type { ReactNode } from "react";
import AppText from "@/src/components/ui/AppText";
import Card from "@/src/components/ui/Card";
import Chips from "@/src/components/ui/Chips";
import { formatDay } from "@/src/features/days/dayNames";
import { dateOrders, readDate } from "@/src/features/import/csvDates";
import type { Answers, ImportQuestion } from "@/src/features/import/readDiaryCsv";
import { weightUnits } from "@/src/features/import/weightRows";
import { t } from "@/src/i18n";

type Props = { question: ImportQuestion; answers: Answers; onAnswer: (answer: Answers) => void };

/** No answer is chosen beforehand, because a wrong one would misread the whole file. */
export default function FileQuestion({ question, answers, onAnswer }: Props): ReactNode {
  const { about, example } = question;
  const label = t(`import.questions.${about}`, { example });
  const names = answerNames(question);
  return (
    <Card>
      <AppText variant="strong">{label}</AppText>
      <Chips
        label={label}
        options={[...names.keys()]}
        nameOf={(option) => names.get(option) ?? option}
        value={answers[about] ?? ""}
        onChange={(option) => onAnswer({ [about]: option })}
      />
    </Card>
  );
}

function answerNames({ about, example }: ImportQuestion): Map<string, string> {
  if (about === "weightUnit") {
    return new Map(weightUnits.map((unit) => [unit, t(`import.answers.${unit}`)]));
  }
  return new Map(
    dateOrders.map((order) => {
      const day = readDate(example, order);
      const name = t(`import.answers.${order}`);
      return [order, day ? `${name}: ${formatDay(day, "withYear")}` : name];
    }),
  );
}
