import { z } from "zod";
import { figureField, optional, type FormModel } from "@/src/features/forms/fields";
import { yearOf, type Person } from "@/src/features/goals/suggestTargets";
import type { Formats } from "@/src/features/numbers/formats";
import { measures } from "@/src/features/numbers/measures";
import { weightField } from "@/src/features/weight/weightForm";
import type { Day } from "@/src/records/fields";
import { limits } from "@/src/records/limits";
import { activityLevels, goalTypes, sexes } from "@/src/records/profile";
import { heightField, type TypedHeight } from "./heightField";

export type TypedPerson = Pick<Person, "sex" | "activityLevel" | "goalType"> & {
  birthYear: string;
  height: TypedHeight;
  weight: string;
};

export function personForm(
  current: Person,
  today: Day,
  formats: Formats,
): FormModel<TypedPerson, Person> {
  const height = heightField(current.heightCm, formats);
  const years = { min: yearOf(today) - limits.age.max, max: yearOf(today) - limits.age.min };
  return {
    schema: z
      .object({
        sex: z.enum(sexes),
        birthYear: optional(
          figureField(
            { measure: measures.count, range: years, initial: current.birthYear },
            formats,
          ),
        ),
        height: height.schema,
        weight: optional(weightField(current.weightKg, formats)),
        activityLevel: z.enum(activityLevels),
        goalType: z.enum(goalTypes),
      })
      .transform(({ height: heightCm, weight: weightKg, ...rest }) => ({
        ...rest,
        heightCm,
        weightKg,
      })),
    initial: {
      sex: current.sex,
      birthYear: formats.figure(current.birthYear),
      height: height.initial,
      weight: formats.figure(current.weightKg, formats.weight),
      activityLevel: current.activityLevel,
      goalType: current.goalType,
    },
  };
}

/** Rewrites the typed height and weight in other units. Text that cannot be read stays as it is. */
export function convertPerson(typed: TypedPerson, from: Formats, to: Formats): TypedPerson {
  const height = heightField(undefined, from).schema.safeParse(typed.height);
  const weight = weightField(undefined, from).safeParse(typed.weight);
  return {
    ...typed,
    height: height.success ? heightField(height.data, to).initial : typed.height,
    weight: weight.success ? to.figure(weight.data, to.weight) : typed.weight,
  };
}
