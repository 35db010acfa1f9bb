import type { Control, FieldPathByValue, FieldValues } from "react-hook-form";

/** Ties a control to one field of a form, which must hold a `Value`. */
export type FieldProps<Typed extends FieldValues, Result, Value = string> = {
  control: Control<Typed, unknown, Result>;
  name: FieldPathByValue<Typed, Value>;
};
