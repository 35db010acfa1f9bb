import type { ReactNode } from "react";
import { useController, type FieldValues } from "react-hook-form";
import TextBox, { type TextBoxProps } from "@/src/components/ui/TextBox";
import type { FieldProps } from "./fieldProps";
import Labelled from "./Labelled";

export type TextFieldProps<Typed extends FieldValues, Result> = FieldProps<Typed, Result> &
  TextBoxProps & { label: string };

export default function TextField<Typed extends FieldValues, Result>({
  control,
  name,
  label,
  ...box
}: TextFieldProps<Typed, Result>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <Labelled label={label} error={error?.message}>
      <TextBox
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        onBlur={onBlur}
        invalid={Boolean(error)}
        {...box}
      />
    </Labelled>
  );
}
