import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import type { ChoiceProps } from "@/src/components/ui/choice";
import OptionList from "@/src/components/ui/OptionList";
import Segments from "@/src/components/ui/Segments";
import type { FieldProps } from "./fieldProps";
import Labelled from "./Labelled";

type Props<Typed extends FieldValues, Result, Value> = FieldProps<Typed, Result, NoInfer<Value>> &
  Pick<ChoiceProps<Value>, "label" | "options" | "nameOf"> & {
    /** Options that need explaining are listed one below another. */
    hintOf?: (option: Value) => string;
  };

export default function ChoiceField<Typed extends FieldValues, Result, Value extends string>({
  control,
  name,
  hintOf,
  ...options
}: Props<Typed, Result, Value>): ReactNode {
  const {
    field: { value, onChange },
  } = useController({ control, name });
  const choice: ChoiceProps<Value> = { ...options, value, onChange };
  return (
    <Labelled label={choice.label}>
      {hintOf ? <OptionList {...choice} hintOf={hintOf} /> : <Segments {...choice} />}
    </Labelled>
  );
}
