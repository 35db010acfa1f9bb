import { z } from "zod";
import { figureField, refuse, type FormModel } from "@/src/features/forms/fields";
import { readFigure, type FigureRule } from "@/src/features/forms/readFigure";
import { sum } from "@/src/features/numbers/arithmetic";
import type { Formats } from "@/src/features/numbers/formats";
import { measures } from "@/src/features/numbers/measures";
import { t } from "@/src/i18n";
import type { Targets } from "@/src/records/goals";
import { limits } from "@/src/records/limits";
import { macroKeys, type MacroKey } from "@/src/records/nutrients";
import { macroGrams, macroPercents, perMacro } from "./macros";

export type TypedTargets = {
  kcalTarget: string;
  percents: Record<MacroKey, string>;
  waterAuto: boolean;
  waterMl: string;
};

export const kcalTargetRule: FigureRule = { measure: measures.kcal, range: limits.kcalTarget };
export const percentRule: FigureRule = { measure: measures.percent, range: limits.macroPercent };

export function waterGoalRule(formats: Formats): FigureRule {
  return { measure: formats.volume, range: limits.manualWaterMl };
}

export function targetsForm(current: Targets, formats: Formats): FormModel<TypedTargets, Targets> {
  const currentPercents = macroPercents(current);
  const percentField = figureField(percentRule, formats);
  const waterRule = { ...waterGoalRule(formats), initial: current.waterMl };

  const schema = z
    .object({
      kcalTarget: figureField(kcalTargetRule, formats),
      percents: z.object(perMacro(() => percentField)),
      waterAuto: z.boolean(),
      waterMl: z.string(),
    })
    .transform(({ kcalTarget, percents, waterAuto, waterMl }, context): Targets => {
      const total = sum(Object.values(percents));
      if (total !== 100)
        return refuse(context, t("goals.percentTotal", { total }), "percents", "fatG");

      // The water field is hidden while the goal is automatic, so its text then counts for nothing.
      const water = waterAuto
        ? { value: current.waterMl }
        : readFigure(waterMl, waterRule, formats);
      if ("problem" in water) return refuse(context, water.problem, "waterMl");

      const untouched =
        kcalTarget === current.kcalTarget &&
        macroKeys.every((key) => percents[key] === currentPercents[key]);
      const grams = untouched ? perMacro((key) => current[key]) : macroGrams(kcalTarget, percents);
      return { kcalTarget, ...grams, waterAuto, waterMl: water.value };
    });

  return {
    schema,
    initial: {
      kcalTarget: formats.figure(current.kcalTarget),
      percents: perMacro((key) => formats.figure(currentPercents[key])),
      waterAuto: current.waterAuto,
      waterMl: formats.figure(current.waterMl, formats.volume),
    },
  };
}
