import { zodResolver } from "@hookform/resolvers/zod";
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from "react-hook-form";
import type { FormModel } from "@/src/features/forms/fields";

export function useModelForm<Typed extends FieldValues, Result>({
  schema,
  initial,
}: FormModel<Typed, Result>): UseFormReturn<Typed, unknown, Result> {
  return useForm<Typed, unknown, Result>({
    resolver: zodResolver(schema),
    defaultValues: initial as DefaultValues<Typed>,
  });
}
